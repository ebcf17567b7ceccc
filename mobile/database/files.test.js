import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFleet, getDriverPath, pushReport } from '../../tests/support/fleet.js';
import { createHeadlessPhone } from '../../tests/support/headlessPhone.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const backend = await setUpBackend();

test("the next start removes a driver's file from the owner's phone", async (testContext) => {
  const { owner, driver } = await createFleet(backend);
  const { id, signatureFileId } = (await pushReport(driver)).inspection;
  const phone = await createHeadlessPhone(backend, owner);
  testContext.after(phone.stop);
  await phone.files.fetchFile(
    signatureFileId,
    getDriverPath(driver, `/reports/${id}/files/${signatureFileId}`),
  );
  assert.equal(await phone.files.isOnPhone(signatureFileId), true);
  await phone.restart();
  assert.equal(await phone.files.isOnPhone(signatureFileId), false);
});
