import { Button } from '../../components/ui/index.js';
import { useLinks } from '../../hooks/useLinks.js';

const SAFER_URL =
  'https://safer.fmcsa.dot.gov/query.asp?searchtype=ANY&query_type=queryCarrierSnapshot';
const QUERY_PARAMETERS = { dot: 'USDOT', mc: 'MC_MX' };

/** Opens a firm's public page on FMCSA's website. */
export function FmcsaLink({ kind, digits }) {
  const { openUrl } = useLinks();
  const url = `${SAFER_URL}&query_param=${QUERY_PARAMETERS[kind]}&query_string=${digits}`;
  return (
    <Button
      label="Open on FMCSA’s website"
      icon="open-outline"
      variant="text"
      onPress={() => openUrl(url)}
    />
  );
}
