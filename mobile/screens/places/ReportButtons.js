import { bridgeHeightSchema, STOP_REPORT_VALUE_LABELS } from '@haulworthy/domain';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FormDialog, TextField, useSchemaForm } from '../../components/form/index.js';
import { Dialog } from '../../components/modal/Dialog.js';
import { AppText, Button, Touchable } from '../../components/ui/index.js';
import { showToast } from '../../hooks/toast.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useStopReportActions } from '../../hooks/useStopReports.js';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { getKindLabel, REPORT_KINDS } from './describeStop.js';

const HEIGHT_HINTS = { UK_EU: 'Such as 4.2 m or 13 ft 6', US: `Such as 13 ft 6 or 13'6"` };

function PrivacyNote() {
  return (
    <AppText variant="caption" color="muted">
      This marks where you are now. Other drivers do not see who sent it.
    </AppText>
  );
}

function BridgeDialog({ region, onSend, onClose }) {
  const form = useSchemaForm(bridgeHeightSchema, { heightM: '' });
  return (
    <FormDialog
      form={form}
      title="Low bridge here"
      submitLabel="Send report"
      onSubmit={onSend}
      onClose={onClose}
    >
      <TextField
        name="heightM"
        label="Height on the sign"
        hint={HEIGHT_HINTS[region]}
        keyboardType="numbers-and-punctuation"
        maxLength={20}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <PrivacyNote />
    </FormDialog>
  );
}

function ValueDialog({ kind, region, onSend, onClose }) {
  async function sendValue(value) {
    await onSend({ value });
    onClose();
  }
  return (
    <Dialog title={`${getKindLabel(kind, region)} here`} onClose={onClose}>
      {Object.entries(STOP_REPORT_VALUE_LABELS[kind]).map(([value, label]) => (
        <Button
          key={value}
          label={label}
          variant="secondary"
          onPress={() => sendValue(value)}
          style={styles.valueButton}
        />
      ))}
      <PrivacyNote />
    </Dialog>
  );
}

/** The row scrolls at a large text size, because wrapping would leave no room for the map. */
function KindButtons({ region, onPress }) {
  const { colors } = useTheme();
  return (
    <ScrollView horizontal contentContainerStyle={styles.kindButtons}>
      {Object.keys(REPORT_KINDS).map((kind) => (
        <Touchable
          key={kind}
          aria-label={`Report ${getKindLabel(kind, region).toLowerCase()}`}
          onPress={() => onPress(kind)}
          style={[styles.kindButton, { backgroundColor: colors.primary }]}
        >
          <AppText variant="caption" color="onSolid">
            Report
          </AppText>
          <AppText variant="label" color="onSolid">
            {getKindLabel(kind, region)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** A report takes two taps: one of these buttons, and one in its dialog. */
export function ReportButtons() {
  const { region } = useSettings().settings;
  const { sendReport } = useStopReportActions();
  const [openKind, setOpenKind] = useState();
  const ReportDialog = openKind === 'low_bridge' ? BridgeDialog : ValueDialog;

  async function sendOpenKind(fields) {
    await sendReport({ kind: openKind, ...fields });
    showToast('Report sent. Thank you.');
  }

  return (
    <>
      <KindButtons region={region} onPress={setOpenKind} />
      {openKind && (
        <ReportDialog
          kind={openKind}
          region={region}
          onSend={sendOpenKind}
          onClose={() => setOpenKind(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  kindButtons: { flexGrow: 1, gap: SPACING.sm },
  kindButton: {
    flexGrow: 1,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  valueButton: { minHeight: 64 },
});
