import { createTestAccount } from '../../support/device';

const UNREADABLE_TEXT = '{"startedAt":17';

async function openWithCorruptValue(key) {
  const account = createTestAccount();
  const device = await account.addDevice();
  await device.localValues.set(key, {});
  await device.services.storage.setItem(`user/${account.userId}/value/${key}`, UNREADABLE_TEXT);
  return device.restart();
}

test('an unreadable value is reported with its text, even after its key is written again', async () => {
  const device = await openWithCorruptValue('runningSession');
  await device.localValues.set('runningSession', null);
  const { localValues } = await device.restart();
  expect(localValues.getUnreadableTexts()).toEqual({ runningSession: UNREADABLE_TEXT });
});

test('a dismissed value is not reported at the next launch', async () => {
  const device = await openWithCorruptValue('ruleDraft');
  await device.localValues.dismissUnreadableTexts();
  const { localValues } = await device.restart();
  expect(localValues.getUnreadableTexts()).toEqual({});
});

test('an unreadable checkpoint is not reported, because the next pull replaces it', async () => {
  const { localValues } = await openWithCorruptValue('internal/checkpoint');
  expect(localValues.getUnreadableTexts()).toEqual({});
});
