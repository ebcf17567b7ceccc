const FULL_HEIGHT = { isFullHeight: true };

async function captureRoadsideGuide({ press, goBack, capture }, suffix) {
  await press('Roadside Guide');
  await capture(`guide-roadside-${suffix}`, FULL_HEIGHT);
  for (const [title, name] of [
    [/^Documents to show/, 'documents'],
    [/^What happens/, 'process'],
    [/^Your rights/, 'rights'],
    [/^Penalties/, 'penalties'],
    [/^How to challenge/, 'challenge'],
  ]) {
    await press(title);
    await capture(`guide-${name}-${suffix}`, FULL_HEIGHT);
    await goBack();
  }
  await goBack();
}

async function captureQuickStart({ press, capture }) {
  await press('Quick Start');
  for (const label of [
    'Run my own lorry',
    'HGV licence',
    'Driver CPC card',
    'Tachograph driver card',
  ])
    await press(label);
  await capture('quick-start-questions');
  await press('Show my steps');
  await capture('quick-start-checklist', FULL_HEIGHT);
  await press(/^Earn while you wait/);
  await capture('quick-start-interim', FULL_HEIGHT);
}

async function captureInsuranceGuide({ page, press, waitForText, capture, capturePdf }) {
  await press('Insurance Guide');
  await capture('insurance-intro');
  await press('Start');
  for (let stepNumber = 1; stepNumber <= 8; stepNumber += 1) {
    await waitForText(`Step ${stepNumber}`);
    // An answer can add a question, so the groups are counted again after each.
    const groups = page.getByRole('radiogroup');
    for (let index = 0; index < (await groups.count()); index += 1) {
      await groups.nth(index).getByRole('radio').first().click();
      await groups.nth(index).getByRole('radio', { checked: true }).waitFor();
    }
    await capture(`insurance-step-${stepNumber}`, FULL_HEIGHT);
    await press(/^(Next|See my result)$/);
  }
  await capture('insurance-result', FULL_HEIGHT);
  await press('Share with an insurer');
  await capturePdf('insurance-pdf');
}

export async function runScenario({ openPhone, ukDriver, usDriver }) {
  const ukPhone = await openPhone();
  await ukPhone.signIn(ukDriver);
  await captureRoadsideGuide(ukPhone, 'uk');
  await captureQuickStart(ukPhone);

  const usPhone = await openPhone();
  await usPhone.signIn(usDriver);
  await captureRoadsideGuide(usPhone, 'us');
  await captureInsuranceGuide(usPhone);
}
