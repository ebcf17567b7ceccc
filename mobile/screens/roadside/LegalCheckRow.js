import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ui/index.js';
import { LEGAL_APPEARANCES } from './LegalAnswer.js';

const FIX_ROUTES = {
  chooseTruck: 'SwapVehicle',
  openVehicle: 'Vehicle',
  inspect: 'NewInspection',
  openReport: 'Report',
  openDefect: 'Defect',
  setUpHours: 'HoursSetup',
  openDeadline: 'Deadline',
  openDocument: 'Document',
  editDocument: 'DocumentForm',
};

/** One of the `checks` of `checkLegalStatus`. It opens the screen of its fix. */
export function LegalCheckRow({ check: { status, title, detail, fix } }) {
  const navigation = useNavigation();
  const { tone, icon, checkLabel } = LEGAL_APPEARANCES[status];

  function openFix() {
    const { kind, ...params } = fix;
    if (kind === 'openHours') navigation.navigate('Tabs', { screen: 'Hours' }, { pop: true });
    else navigation.navigate(FIX_ROUTES[kind], params);
  }

  return (
    <ListRow
      aria-label={`${checkLabel}: ${title}. ${detail ?? ''}`.trim()}
      icon={`${icon}-outline`}
      iconColor={tone}
      title={title}
      subtitle={detail}
      onPress={openFix}
    />
  );
}
