import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/ui/index.js';
import { useSync } from '../../hooks/useSync.js';
import { SPACING } from '../../styles/theme.js';
import { describeSync } from './describeSync.js';

/** The sync state in Home's header. */
export function SyncButton() {
  const navigation = useNavigation();
  const { label, icon, tone } = describeSync(useSync());
  const color = tone === 'danger' || tone === 'warning' ? 'accent' : 'onBrandMuted';
  return (
    <Touchable
      aria-label={`Sync: ${label}`}
      onPress={() => navigation.navigate('Sync')}
      style={styles.button}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="badge" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
