import { Button } from '../../components/ui/index.js';
import { useAuth } from '../../context/auth.js';
import { BrandScreen } from './BrandScreen.js';

export function StartupErrorScreen() {
  const { restoreSession } = useAuth();
  return (
    <BrandScreen
      title="Could not open your records"
      message="Nothing has been changed. Try again, or restart your phone. Do not reinstall the app."
      footer={<Button label="Try again" onPress={restoreSession} />}
    />
  );
}
