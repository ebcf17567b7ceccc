import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge, ListRow, NumberBadge, Stack } from '../../components/ui/index.js';
import { useHours } from '../../hooks/useHours.js';
import { useInspections } from '../../hooks/useInspections.js';
import { useRoadsideDocuments } from '../../hooks/useRoadsideDocuments.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { MIN_TARGET_SIZE } from '../../styles/theme.js';

/** The first `steps` of an account, which `isNewAccount` until they are done or it signs a report. */
export function useSetupSteps() {
  const { terms } = useSettings();
  const { vehicles } = useVehicles();
  const { inspections } = useInspections();
  const { needsSetup } = useHours();
  const [licence] = useRoadsideDocuments();
  const steps = [
    { title: 'Tell us what you drive', route: 'VehicleForm', isDone: vehicles.length > 0 },
    { title: 'Add your recent hours', route: 'HoursSetup', isDone: !needsSetup },
    {
      title: `Photograph your ${terms.licence}`,
      route: 'DocumentForm',
      params: { type: licence.type.code },
      isDone: Boolean(licence.document),
    },
  ];
  return { steps, isNewAccount: inspections.length === 0 && steps.some(({ isDone }) => !isDone) };
}

export function SetupSteps({ steps }) {
  const navigation = useNavigation();
  return (
    <Stack gap="none">
      {steps.map(({ title, route, params, isDone }, index) => (
        <ListRow
          key={route}
          title={title}
          leading={<NumberBadge number={index + 1} tone={isDone ? 'success' : 'primary'} />}
          trailing={
            isDone && (
              <Stack style={styles.done}>
                <Badge tone="success" label="Done" />
              </Stack>
            )
          }
          onPress={isDone ? undefined : () => navigation.navigate(route, params)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  done: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
