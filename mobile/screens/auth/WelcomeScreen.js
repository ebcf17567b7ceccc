import { AppText, Button, Icon, Row, Stack } from '../../components/ui/index.js';
import { BrandScreen } from './BrandScreen.js';

const BENEFITS = [
  { icon: 'clipboard-outline', text: 'Signed inspections, ready for the roadside' },
  { icon: 'time-outline', text: 'UK, EU and US hours, with warnings in time' },
  { icon: 'cash-outline', text: 'The real profit of every load' },
  { icon: 'cloud-offline-outline', text: 'Works without signal' },
];

export function WelcomeScreen({ navigation }) {
  const footer = (
    <>
      <Button label="Create account" onPress={() => navigation.navigate('CreateAccount')} />
      <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
      <AppText variant="caption" color="onBrandMuted" align="center">
        No ads. Your data is never sold.
      </AppText>
    </>
  );
  return (
    <BrandScreen title="Haulworthy" message="Stay legal. Get paid." footer={footer}>
      {BENEFITS.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <Icon name={icon} color="accent" />
          <Stack fill>
            <AppText color="onBrand">{text}</AppText>
          </Stack>
        </Row>
      ))}
    </BrandScreen>
  );
}
