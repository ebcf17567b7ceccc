import { TEST_PASSWORD } from '../backend/apiUser.js';

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'tab', 'link', 'combobox', 'menuitem'];

/** Opens the preview in a new browser profile, and returns what a person can do with it. */
export async function openPreviewPhone(preview, { viewport, colorScheme, now }) {
  const context = await preview.browser.newContext({
    viewport,
    colorScheme,
    deviceScaleFactor: 1.5,
  });
  await context.addInitScript(
    (options) => {
      window.previewOptions = options;
    },
    { apiUrl: preview.backend.url, now },
  );
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(error));
  page.setDefaultTimeout(20_000);
  await page.goto(preview.url);

  // The last match is in the topmost dialog or screen.
  const findVisible = (locator) => locator.filter({ visible: true }).last();

  /** Presses the control with the accessible name or the text `name`, a string or a RegExp. */
  async function press(name) {
    const controls = CONTROL_ROLES.map((role) =>
      page.getByRole(role, { name, exact: true }),
    ).reduce((union, locator) => union.or(locator));
    const text = page.getByText(name, { exact: true });
    await findVisible(controls.or(text)).waitFor();
    await findVisible((await findVisible(controls).count()) > 0 ? controls : text).click();
  }

  const fill = (label, text) => findVisible(page.getByLabel(label, { exact: true })).fill(text);

  const waitForText = (text) => findVisible(page.getByText(text)).waitFor();

  /** Signs in `user`, and puts the phone at the user's `base`, if there is one. */
  async function signIn({ email, base }) {
    await page.evaluate(
      (position) => {
        if (position) window.previewAdapters.location.result = { position };
      },
      base && { lat: base.lat, lng: base.lng },
    );
    await press('Sign in');
    await fill('Email', email);
    await fill('Password', TEST_PASSWORD);
    await press('Sign in');
    await page.getByLabel('Home tab').waitFor();
  }

  return {
    page,
    press,
    fill,
    waitForText,
    signIn,
    goBack: () => press(/(^Go|,) back$/),
    setOffline: (isOffline) => context.setOffline(isOffline),
    close: () => context.close(),
  };
}
