import { StyleSheet } from 'react-native';
import { AppText, Button, ProgressBar, Row, Touchable } from '../../../components/ui/index.js';
import { useIsLargeText } from '../../../styles/useIsLargeText.js';

/** While there is an `error`, Sign is disabled and the error's message leads to its cause. */
export function SignFooter({ answeredCount, itemCount, error, onShowError, onSign }) {
  const isLargeText = useIsLargeText();
  const signButton = (
    <Button label="Sign" icon="create-outline" disabled={Boolean(error)} onPress={onSign} />
  );
  if (!error) return signButton;
  return (
    <>
      {itemCount > 0 && <ProgressBar label="Items checked" fraction={answeredCount / itemCount} />}
      <Row>
        <Touchable aria-label={error.message} onPress={onShowError} style={styles.message}>
          {!isLargeText && (
            <AppText variant="caption" color="muted">
              {answeredCount < itemCount
                ? `${answeredCount} of ${itemCount} checked`
                : 'Before you sign'}
            </AppText>
          )}
          <AppText variant={isLargeText ? 'badge' : 'label'} color="primary">
            {error.message}
          </AppText>
        </Touchable>
        {signButton}
      </Row>
    </>
  );
}

// The height fits two lines of message, so that the footer does not move between taps.
const styles = StyleSheet.create({ message: { flex: 1, minHeight: 64, justifyContent: 'center' } });
