import { EMERGENCY_NUMBERS } from '@haulworthy/domain';
import { StyleSheet } from 'react-native';
import { AppText, Button, Row } from '../../components/ui/index.js';
import { useLinks } from '../../hooks/useLinks.js';
import { SPACING } from '../../styles/theme.js';
import { useIsLargeText } from '../../styles/useIsLargeText.js';

export function EmergencyNumbers({ region }) {
  const { openUrl } = useLinks();
  const isLargeText = useIsLargeText();
  return (
    <Row wrap>
      {!isLargeText && <AppText variant="label">Emergency</AppText>}
      {EMERGENCY_NUMBERS[region].map(({ number, label }) => (
        <Button
          key={number}
          variant="danger"
          icon="call"
          label={label}
          aria-label={`Call ${label}`}
          onPress={() => openUrl(`tel:${number}`)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.md } });
