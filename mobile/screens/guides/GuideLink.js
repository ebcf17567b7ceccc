import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/ui/index.js';
import { useLinks } from '../../hooks/useLinks.js';
import { SPACING } from '../../styles/theme.js';

/** Opens the web page `url`, or the app's `route` with `params`. */
export function GuideLink({ label, url, route, params }) {
  const navigation = useNavigation();
  const { openUrl } = useLinks();
  const openLink = () => (url ? openUrl(url) : navigation.navigate(route, params, { pop: true }));
  return (
    <Touchable role="link" aria-label={label} onPress={openLink} style={styles.link}>
      <AppText variant="label" color="primary" style={styles.label}>
        {label}
      </AppText>
      <Icon name={url ? 'open-outline' : 'arrow-forward'} size={18} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
