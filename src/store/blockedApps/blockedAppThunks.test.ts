import { createApps } from '../../../test/support/lockFixtures';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import type { PickedApp, ShieldPermission } from '../../services/shield';
import { selectBlockedApps } from '../lock/lockSlice';
import { selectTodayPrayers } from '../lock/prayerSelectors';
import {
  pickAndAddApps,
  pickAppsAgain,
  removeApp,
  requestShieldPermission,
  selectMustPickAppsAgain,
} from './blockedAppThunks';

const LAPSED = { premium: false, expiresAt: null, status: 'lapsed' } as const;
const NEW_APP = { token: 'new-app', label: 'New app' };
const CATEGORY = { token: 'category:Games', label: 'Games' };
const WEBSITE = { token: 'website:news', label: 'news.example' };

function pickApps(phone: TestPhone, apps: PickedApp[]) {
  phone.selection = { apps };
  return phone.dispatchAction(pickAndAddApps());
}

async function addApps(phone: TestPhone, apps: PickedApp[]) {
  return (await pickApps(phone, apps)).outcome;
}

describe('the free limit', () => {
  test('allows three apps, counting an app picked twice once', async () => {
    const phone = await TestPhone.createOnboarded();
    expect(await addApps(phone, createApps(3))).toBe('added');
    expect(phone.shield.getBlockedTokens()).toEqual(['app-0', 'app-1', 'app-2']);
  });

  test('refuses the whole of a pick that would pass it', async () => {
    const phone = await TestPhone.createOnboarded();
    expect(await addApps(phone, createApps(4))).toBe('needsPremium');
    expect(phone.shield.getBlockedTokens()).toEqual(['app-0']);
  });

  test('refuses a whole category', async () => {
    const phone = await TestPhone.createOnboarded();
    expect(await addApps(phone, [CATEGORY])).toBe('needsPremium');
  });

  test('counts a website as an app', async () => {
    const phone = await TestPhone.createOnboarded({ apps: createApps(2) });
    expect(await addApps(phone, [WEBSITE])).toBe('added');
    expect(await addApps(phone, [NEW_APP])).toBe('needsPremium');
  });

  test('is already exceeded by the one category of a lapsed user', async () => {
    const phone = await TestPhone.createOnboarded({ entitlement: LAPSED, apps: [CATEGORY] });
    expect(await addApps(phone, [NEW_APP])).toBe('needsPremium');
  });

  test('does not apply to a premium user', async () => {
    const phone = await TestPhone.createOnboarded({ entitlement: PREMIUM });
    await addApps(phone, createApps(8));
    expect(phone.shield.getBlockedTokens()).toHaveLength(8);
  });

  test('after a lapse, keeps extra apps blocked, allows removal and refuses additions', async () => {
    const phone = await TestPhone.createOnboarded({ entitlement: LAPSED, apps: createApps(6) });
    await phone.dispatchAction(removeApp('app-5'));
    expect(await addApps(phone, [NEW_APP])).toBe('needsPremium');
    expect(phone.shield.getBlockedTokens()).toHaveLength(5);
  });
});

describe('the picker', () => {
  test('reports the id of each picked app, whether new or already listed', async () => {
    const phone = await TestPhone.createOnboarded({ apps: createApps(2) });
    const { appIds } = await pickApps(phone, [...createApps(1), NEW_APP]);
    expect(appIds).toEqual(['app-0', phone.selectState(selectBlockedApps)[2].id]);
  });

  test('reports a cancellation', async () => {
    const phone = await TestPhone.createOnboarded();
    expect(await phone.dispatchAction(pickAndAddApps())).toEqual({ outcome: 'cancelled' });
  });

  test('reports a failure', async () => {
    const phone = await TestPhone.createOnboarded();
    phone.shield.state.updateFields({ mode: 'rejecting' });
    expect(await addApps(phone, [NEW_APP])).toBe('failed');
  });
});

test('removing the last app during a lock frees it at once', async () => {
  const phone = await TestPhone.createOnboarded();
  await phone.dispatchAction(removeApp('app-0'));
  expect(phone.shield.getBlockedTokens()).toEqual([]);
});

describe('permission', () => {
  async function launchWith(permission: ShieldPermission, revocationInvalidatesTokens: boolean) {
    const phone = await TestPhone.createOnboarded();
    Object.assign(phone.shield, { revocationInvalidatesTokens });
    phone.shield.state.updateFields({ permission });
    await phone.relaunchApp();
    return phone;
  }

  test('that is revoked marks the lock ineffective until it is granted again', async () => {
    const phone = await launchWith('denied', false);
    expect(phone.selectState(selectTodayPrayers)[1].state).toBe('ineffective');
    await phone.dispatchAction(requestShieldPermission());
    expect(phone.selectState(selectTodayPrayers)[1].state).toBe('locked');
  });

  test('that is revoked keeps the apps where tokens stay valid', async () => {
    const phone = await launchWith('denied', false);
    expect(phone.selectState(selectMustPickAppsAgain)).toBe(false);
  });

  test.each([
    ['a revocation', 'denied'],
    ['a restore from backup', 'undetermined'],
  ] as const)('granted after %s asks for the apps again', async (_name, permission) => {
    const phone = await launchWith(permission, true);
    await phone.dispatchAction(requestShieldPermission());
    await phone.relaunchApp();
    expect(phone.selectState(selectMustPickAppsAgain)).toBe(true);
  });

  test('undoing the removal of the last voided app asks for the apps again', async () => {
    const phone = await launchWith('denied', true);
    const undoRemoval = await phone.dispatchAction(removeApp('app-0'));
    undoRemoval();
    expect(phone.selectState(selectMustPickAppsAgain)).toBe(true);
  });

  test('picking again replaces the voided tokens', async () => {
    const phone = await launchWith('denied', true);
    await phone.dispatchAction(requestShieldPermission());
    phone.selection = { apps: [NEW_APP] };
    await phone.dispatchAction(pickAppsAgain());
    expect(phone.shield.getBlockedTokens()).toEqual([NEW_APP.token]);
    expect(phone.selectState(selectMustPickAppsAgain)).toBe(false);
  });
});
