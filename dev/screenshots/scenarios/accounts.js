export async function runScenario({ openPhone, ukDriver }) {
  const { press, fill, goBack, signIn, setOffline, waitForText, capture } = await openPhone();
  await waitForText('Stay legal. Get paid.');
  await capture('welcome');
  await press('Create account');
  await press('Create account');
  await capture('create-account');
  await goBack();
  await press('Sign in');
  await capture('sign-in');
  await press('Forgot your password?');
  await fill('Email', ukDriver.email);
  await capture('reset-password');
  await press('Send code');
  await waitForText('Check your email');
  await capture('new-password');
  await goBack();
  await goBack();

  await signIn(ukDriver);
  await capture('home-uk', { isFullHeight: true });
  await press('Settings tab');
  await capture('settings', { isFullHeight: true });
  for (const [label, name] of [
    ['Your details', 'profile'],
    ['Region and units', 'preferences'],
    ['Delete account', 'delete-account'],
  ]) {
    await press(label);
    await capture(name, { isFullHeight: true });
    await goBack();
  }

  await setOffline(true);
  await press('Match phone');
  await press('Sync');
  await waitForText('Waiting to sync');
  await capture('sync');
}
