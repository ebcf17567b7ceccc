import { getErrorMessage, isValidPin, loginSchema, PIN_LENGTH } from '@haulworthy/domain';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { FormScreen, PasswordField, TextBox, useSchemaForm } from '../../components/form/index.js';
import { AppText, Button, Card, Screen } from '../../components/ui/index.js';
import { useAuth } from '../../context/auth.js';
import { useRoadsideLock } from '../../hooks/useRoadsideLock.js';

const passwordSchema = loginSchema.pick(['password']);

/** A successful `onSubmit(pin)` changes the set of routes, which closes the screen. */
function PinScreen({ message, submitLabel, onSubmit, children, ...inputProps }) {
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState();

  async function submitPin() {
    try {
      await onSubmit(pin);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setPin('');
    }
  }

  return (
    <Screen footer={<Button label={submitLabel} disabled={!isValidPin(pin)} onPress={submitPin} />}>
      <Card>
        <AppText>{message}</AppText>
        <TextBox
          label="PIN"
          value={pin}
          onChangeText={setPin}
          error={errorMessage}
          keyboardType="number-pad"
          maxLength={PIN_LENGTH}
          autoComplete="off"
          autoFocus
          {...inputProps}
        />
      </Card>
      {children}
    </Screen>
  );
}

export function LockScreen() {
  const { lockWithPin } = useRoadsideLock();
  return (
    <PinScreen
      message="Haulworthy shows only roadside mode until you enter the PIN again. Your other apps are not locked."
      hint={`Choose ${PIN_LENGTH} digits for this stop.`}
      submitLabel="Lock"
      onSubmit={lockWithPin}
    />
  );
}

export function UnlockScreen({ navigation }) {
  const { unlockWithPin } = useRoadsideLock();
  return (
    <PinScreen
      message={`Enter the ${PIN_LENGTH} digits that you chose for this stop.`}
      submitLabel="Unlock"
      onSubmit={unlockWithPin}
      secureTextEntry
    >
      <Button
        label="Forgot the PIN?"
        variant="text"
        onPress={() => navigation.navigate('ForgottenPin')}
      />
    </PinScreen>
  );
}

export function ForgottenPinScreen() {
  const { refreshUser, signOut } = useAuth();
  const { unlockWithPassword } = useRoadsideLock();
  const form = useSchemaForm(passwordSchema, { password: '' });

  // Signing in again needs a signal, so a request must succeed before the session ends.
  async function signOutWithSignal() {
    await refreshUser();
    await signOut();
  }

  return (
    <FormScreen form={form} submitLabel="Unlock" onSubmit={unlockWithPassword} onDone={noop}>
      <Card>
        <AppText>Use your account password. This needs a signal, and no record is lost.</AppText>
        <PasswordField />
      </Card>
      <Button label="Sign out to reset the password" variant="text" onPress={signOutWithSignal} />
    </FormScreen>
  );
}
