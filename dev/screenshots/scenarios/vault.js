import { createUser } from '../../backend/apiUser.js';

const FULL_HEIGHT = { isFullHeight: true };
const PDF_FILE = {
  uri: 'data:application/pdf;base64,JVBERi0x',
  name: 'Policy schedule 2027.pdf',
  mimeType: 'application/pdf',
};

async function choosePdf({ page, press }, byteCount) {
  await page.evaluate(
    (result) => {
      window.previewAdapters.documentPicker.result = result;
    },
    { ...PDF_FILE, byteCount },
  );
  await press(/^Choose a file/);
}

export async function runScenario({ openPhone, backend, ukDriver }) {
  const { press, signIn, capture, capturePdf } = await openPhone();
  await signIn(ukDriver);
  await press('Vault');
  await capture('vault');
  await press(/Motor insurance certificate/);
  await capture('vault-document', FULL_HEIGHT);
  await press('Share');
  await capturePdf('vault-pdf');
  await press('Edit details');
  await capture('vault-edit', FULL_HEIGHT);

  const newPhone = await openPhone();
  await newPhone.signIn(await createUser(backend, { region: 'US' }));
  await newPhone.press('Vault');
  await newPhone.capture('vault-empty');
  await newPhone.press('Add document');
  await choosePdf(newPhone, 32_000_000);
  await newPhone.capture('vault-file-refused');
  await choosePdf(newPhone, 412_000);
  await newPhone.press('Type');
  await newPhone.press('Medical card');
  await newPhone.capture('vault-file-form');
  await newPhone.press('Save');
  await newPhone.press(/No expiry date/);
  await newPhone.capture('vault-file');
}
