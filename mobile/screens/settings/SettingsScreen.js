import {
  formatCount,
  formatTimeZone,
  REGION_LABELS,
  THEME_LABELS,
  toOptions,
} from '@haulworthy/domain';
import { LegalLinks } from '../../components/LegalLinks.js';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Button, Card, Chips, ListRow, Screen } from '../../components/ui/index.js';
import { useAuth } from '../../context/auth.js';
import { useAction } from '../../hooks/useAction.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useSync } from '../../hooks/useSync.js';
import { SubscriptionCard } from '../billing/SubscriptionCard.js';
import { MyFleetRow } from '../fleet/MyFleetRow.js';

function SignOutButton() {
  const { signOut } = useAuth();
  const { pendingEntries, rejectedEntries } = useSync();
  const confirm = useConfirm();
  const unsyncedCount = pendingEntries.length + rejectedEntries.length;

  async function confirmSignOut() {
    const unsyncedNote = ` ${formatCount(unsyncedCount, 'unsynced record')} will wait on this phone until you do.`;
    const message = `Your reminders stop, and you need a signal to sign in again.${unsyncedCount > 0 ? unsyncedNote : ''}`;
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) await signOut();
  }

  return (
    <Button label="Sign out" icon="log-out-outline" variant="secondary" onPress={confirmSignOut} />
  );
}

export function SettingsScreen({ navigation }) {
  const { user } = useAuth();
  const { settings, updateSettings } = useSettings();
  const { run: setTheme } = useAction((theme) => updateSettings({ theme }));
  const regionSummary = [
    REGION_LABELS[settings.region],
    formatTimeZone(settings.timeZone),
    settings.currency,
  ].join(' · ');
  return (
    <Screen>
      <Card>
        <ListRow
          icon="person-circle-outline"
          aria-label="Your details"
          title={settings.name ?? 'Add your name'}
          subtitle={[settings.company, user.email].filter(Boolean).join('\n')}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="globe-outline"
          title="Region and units"
          subtitle={regionSummary}
          onPress={() => navigation.navigate('Preferences')}
        />
        <MyFleetRow />
      </Card>
      <SubscriptionCard />
      <Card title="Appearance">
        <Chips
          label="Appearance"
          options={toOptions(THEME_LABELS)}
          value={settings.theme}
          onChange={setTheme}
        />
      </Card>
      <Card title="Your data">
        <ListRow icon="sync-outline" title="Sync" onPress={() => navigation.navigate('Sync')} />
        <ListRow
          icon="download-outline"
          title="Export my data"
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="trash-outline"
          iconColor="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <SignOutButton />
      <LegalLinks />
    </Screen>
  );
}
