import { DEADLINE_PRESETS, REPEAT_INTERVAL_LABELS } from '@haulworthy/domain';
import { Card, ListRow, Screen } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';

const HOLDER_TITLES = { driver: 'You', vehicle: 'Your vehicle', operator: 'Your business' };

export function DeadlinePresetsScreen({ navigation }) {
  const presets = DEADLINE_PRESETS[useSettings().settings.region];
  const openForm = (presetCode) =>
    navigation.navigate('DeadlineForm', { presetCode, returnRoute: 'Calendar' });
  return (
    <Screen>
      <Card>
        <ListRow
          icon="create-outline"
          title="Custom deadline"
          subtitle="Anything that is not listed below"
          onPress={() => openForm()}
        />
      </Card>
      {Object.entries(HOLDER_TITLES).map(([holder, holderTitle]) => (
        <Card key={holder} title={holderTitle}>
          {presets
            .filter((preset) => preset.holder === holder)
            .map(({ code, title, repeatInterval }) => (
              <ListRow
                key={code}
                title={title}
                subtitle={REPEAT_INTERVAL_LABELS[repeatInterval]}
                onPress={() => openForm(code)}
              />
            ))}
        </Card>
      ))}
    </Screen>
  );
}
