import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/adapters.js';
import { RADIUS, SPACING, THEMES, useTheme } from '../../styles/theme.js';
import { AppText, Button, Row, ScreenFrame, Stack } from '../ui/index.js';

/**
 * The last step of a screen, which does not scroll. `onSign` gets the signature as a base64 PNG,
 * and `onDone` gets its result. The back button calls `onBack` and stays on the route. The route
 * needs `gestureEnabled: false`, or a stroke to the right starts the back gesture on iOS.
 */
export function SignatureForm({ title, declaration, signerName, onSign, onDone, onBack }) {
  const { SignaturePad } = useAdapters();
  const { colors } = useTheme();
  const padRef = useRef();
  const [signature, setSignature] = useState();
  const [submission, setSubmission] = useState();
  usePreventRemove(!submission, () => onBack());

  // Leaving waits for the render that has lifted `usePreventRemove`.
  const leaveScreen = useEffectEvent(onDone);
  useEffect(() => {
    if (submission) leaveScreen(submission.result);
  }, [submission]);

  const footer = (
    <Row>
      <Button label="Clear" variant="secondary" onPress={() => padRef.current.clear()} />
      <Stack fill>
        <Button
          label="Sign and save"
          disabled={!signature || Boolean(submission)}
          onPress={async () => setSubmission({ result: await onSign(signature) })}
        />
      </Stack>
    </Row>
  );
  return (
    <ScreenFrame footer={footer}>
      <Stack fill gap="sm" style={styles.content}>
        <ScrollView persistentScrollbar style={styles.declaration}>
          <Stack gap="xs">
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <AppText>{declaration}</AppText>
            <AppText variant="caption" color="muted">
              Once signed, this cannot be changed.
            </AppText>
            <AppText variant="label">{signerName}, sign below</AppText>
          </Stack>
        </ScrollView>
        <View style={[styles.pad, { borderColor: colors.inputBorder }]}>
          <SignaturePad ref={padRef} onChange={setSignature} />
        </View>
      </Stack>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  declaration: { flexGrow: 0, maxHeight: '60%' },
  pad: {
    flex: 1,
    maxHeight: 320,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: THEMES.light.colors.card,
  },
});
