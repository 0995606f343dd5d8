import { createApps, createRule } from '../../../test/support/lockFixtures';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import { selectLockStatus } from './lockStatus';

test('is locked during an unmet prayer', async () => {
  const phone = await TestPhone.createOnboarded();
  expect(phone.selectState(selectLockStatus)).toBe('locked');
});

test('is unlocked after five minutes of reading', async () => {
  const phone = await TestPhone.createOnboarded();
  await phone.playAudio(300);
  expect(phone.selectState(selectLockStatus)).toBe('unlocked');
});

test('is partly locked while only a rule blocks one of two apps', async () => {
  const phone = await TestPhone.createOnboarded({
    entitlement: PREMIUM,
    apps: createApps(2),
    rules: [createRule({ goal: { type: 'surah', surah: 67 }, appIds: ['app-0'] })],
  });
  await phone.playAudio(300);
  expect(phone.selectState(selectLockStatus)).toBe('partlyLocked');
});

test('is off without the block permission', async () => {
  const phone = await TestPhone.createOnboarded();
  await phone.changeSystemSetting(() => phone.shield.state.updateFields({ permission: 'denied' }));
  expect(phone.selectState(selectLockStatus)).toBe('off');
});

test('is off with no apps', async () => {
  const phone = await TestPhone.createOnboarded({ apps: [] });
  expect(phone.selectState(selectLockStatus)).toBe('off');
});
