import { fileStoreCases } from '../conformance/file-store';
import { recordStoreCases } from '../conformance/record-store';
import { test } from './harness/fixtures';

// Each case asserts inside the page, and rejects there.

test.beforeEach(({ phone }) => phone.open({ signedIn: false }));

test('the browser’s file store keeps the file port’s promises', async ({ phone }) => {
  for (const [index, { name }] of fileStoreCases(() => new Uint8Array()).entries()) {
    await test.step(name, () =>
      phone.evaluate(({ runFileStoreCase }, at) => runFileStoreCase(at), index),
    );
  }
});

test('the browser’s record store keeps the record port’s promises', async ({ phone }) => {
  for (const [index, { name }] of recordStoreCases.entries()) {
    await test.step(name, () =>
      phone.evaluate(({ runRecordStoreCase }, at) => runRecordStoreCase(at), index),
    );
  }
});
