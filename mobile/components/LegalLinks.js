import { StyleSheet } from 'react-native';
import { useAdapters } from '../context/adapters.js';
import { useLinks } from '../hooks/useLinks.js';
import { Button, Row } from './ui/index.js';

/** Links to each legal page whose address this build has. */
export function LegalLinks() {
  const { termsUrl, privacyUrl } = useAdapters();
  const { openUrl } = useLinks();
  const pages = [
    { label: 'Terms of use', url: termsUrl },
    { label: 'Privacy policy', url: privacyUrl },
  ].filter(({ url }) => url);
  if (pages.length === 0) return null;
  return (
    <Row wrap style={styles.links}>
      {pages.map(({ label, url }) => (
        <Button key={label} role="link" label={label} variant="text" onPress={() => openUrl(url)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
