import { screen, waitFor, within } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { QUICK_START_GUIDES } from '../../mobile/content/quickStart/index.js';
import { SIGNED_IN_ROUTES } from '../../mobile/navigation/routes.js';
import { fill, goBack, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

async function openGuideOffline(tileLabel, region) {
  const phone = await launchSignedIn(backend, await createUser(backend, { region }));
  phone.goOffline();
  await press(tileLabel);
  return phone;
}

async function chooseAnswer(name, container = screen) {
  await press(name, container);
  await container.findByRole(/radio|checkbox/, { name, checked: true });
}

async function openQuickStartChecklist(answers) {
  const phone = await openGuideOffline('Quick Start');
  for (const answer of answers) await chooseAnswer(answer);
  await press('Show my steps');
  return phone;
}

/** Chooses the first option of each single-choice question of the step `stepNumber`. */
async function answerInsuranceStep(stepNumber) {
  await screen.findByText(new RegExp(`^Step ${stepNumber}`));
  // An answer can add a question, so the groups are listed again after each.
  const listGroups = () =>
    screen.getAllByLabelText(/\?$/).filter(({ props }) => props.role === 'radiogroup');
  for (let index = 0; index < listGroups().length; index += 1) {
    const group = within(listGroups()[index]);
    await chooseAnswer(group.getAllByRole('radio')[0].props.accessibilityLabel, group);
  }
}

test('a roadside article opens without signal, with its review date and official page', async () => {
  const phone = await openGuideOffline('Roadside Guide', 'US');
  await press('How to challenge');
  expect(await screen.findByText('Within 3 years')).toBeOnTheScreen();
  expect(screen.getByText(/^Reviewed \w{3} \d+, \d{4}/)).toBeOnTheScreen();
  await press('FMCSA: DataQs');
  expect(phone.adapters.links.openedUrls).toEqual(['https://dataqs.fmcsa.dot.gov']);
});

test('a missing roadside document leads to the vault, and then links to its copy', async () => {
  await openGuideOffline('Roadside Guide');
  await press('5 missing');
  await press('Driver CPC card');
  await press('Take photo');
  await screen.findByLabelText('View photo 1');
  await press('Save');
  await press('No expiry date');
  expect(await screen.findByLabelText('Enlarge page 1')).toBeOnTheScreen();
});

test('Quick Start offers agency work while an O-licence is pending', async () => {
  await openQuickStartChecklist([
    'Run my own lorry',
    'HGV licence',
    'Driver CPC card',
    'Tachograph driver card',
  ]);
  await screen.findByText('Takes longer than 72 hours');
  await press('Agency lorry driving');
  expect(await screen.findByText('Work possible in 72 hours')).toBeOnTheScreen();
});

test('Quick Start keeps its ticks after a restart', async () => {
  const phone = await openQuickStartChecklist(['Run my own van', 'Car licence']);
  await chooseAnswer('1. Hire or buy a van up to 3.5 tonnes');
  await phone.restartApp();
  await press('Quick Start');
  expect(await screen.findByText('1 of 7 steps done')).toBeOnTheScreen();
});

test('a Quick Start step links into the app', async () => {
  await openQuickStartChecklist(['Run my own van', 'Car licence']);
  await press('Open Vault');
  expect(await screen.findByText('Your vault is empty')).toBeOnTheScreen();
});

test('every Quick Start link into the app names a screen', () => {
  const steps = Object.values(QUICK_START_GUIDES).flatMap((guide) => Object.values(guide.steps));
  const linkedNames = steps.map(({ link }) => link?.route).filter(Boolean);
  expect(SIGNED_IN_ROUTES.map(({ name }) => name)).toEqual(expect.arrayContaining(linkedNames));
});

test('insuring a van while waiting does not tick the insurance of the lorry', async () => {
  await openQuickStartChecklist(['Run my own lorry', 'Car licence']);
  await press('Van courier work');
  await chooseAnswer('2. Get hire and reward insurance');
  await goBack();
  expect(await screen.findByText('0 of 16 steps done')).toBeOnTheScreen();
});

test('the Insurance Guide does not go on past an unanswered question', async () => {
  await openGuideOffline('Insurance Guide');
  await press('Start');
  await press('Next');
  expect(await screen.findByText('Choose an answer.')).toBeOnTheScreen();
});

test('the Insurance Guide resumes at its step, with the typed text, after a restart', async () => {
  const phone = await openGuideOffline('Insurance Guide');
  await press('Start');
  await answerInsuranceStep(1);
  await press('Next');
  await fill('Which vehicles need insuring?', '2021 DAF XF');
  await answerInsuranceStep(2);
  await phone.restartApp();
  await press('Insurance Guide');
  expect(await screen.findByDisplayValue('2021 DAF XF')).toBeOnTheScreen();
});

test('the Insurance Guide ends in the covers needed, which it shares', async () => {
  const { sharedItems } = (await openGuideOffline('Insurance Guide')).adapters.sharing;
  await press('Start');
  for (let stepNumber = 1; stepNumber <= 8; stepNumber += 1) {
    await answerInsuranceStep(stepNumber);
    await press(/^(Next|See my result)$/);
  }
  await screen.findByText('Motor insurance for hire and reward');
  await press('Share with an insurer');
  await waitFor(() =>
    expect(sharedItems[0].document.html).toContain('Motor insurance for hire and reward'),
  );
});
