// LOCK_TEST_DAYS sets how many days to simulate, and LOCK_TEST_SEED which ones.
import { array, assert, asyncProperty, limitShrink, nat, subarray } from 'fast-check';

import { lockCommand } from '../../../test/support/lockCommands';
import { createApps, DAY_MS } from '../../../test/support/lockFixtures';
import { LockModel } from '../../../test/support/LockModel';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import { PRAYERS } from '../../prayer/types';

const DAY_COUNT = Number(process.env.LOCK_TEST_DAYS ?? 200);
const FIRST_SEED = Number(process.env.LOCK_TEST_SEED ?? 4103);
const TIMEOUT_MS_PER_DAY = 1000;
/** Each step replays the commands, so unlimited shrinking reports a failure only after minutes. */
const MAX_SHRINK_COUNT = 40;

test(
  `the lock's invariants are true through ${DAY_COUNT} days of random use`,
  async () => {
    const totals = { days: 0, commands: 0, kills: 0 };
    const keepsInvariants = asyncProperty(
      nat(365 * DAY_MS),
      subarray([...PRAYERS], { minLength: 1 }),
      limitShrink(array(lockCommand, { maxLength: 120, size: 'max' }), MAX_SHRINK_COUNT),
      async (startOffsetMs, enabledPrayers, commands) => {
        const phone = await TestPhone.createOnboarded({
          nowMs: Date.parse('2027-01-01') + startOffsetMs,
          preferences: { enabledPrayers },
          entitlement: PREMIUM,
          apps: createApps(3),
          doneDayCount: 6,
        });
        const model = await LockModel.createModel(phone);
        for (const command of commands) await model.runCommand(command);
        phone.killApp();
        await phone.database.closeAsync();

        totals.days += phone.clock.getMonotonicMs() / DAY_MS;
        totals.commands += commands.length;
        totals.kills += model.killCount;
      },
    );

    for (let seed = FIRST_SEED; totals.days < DAY_COUNT; seed++) {
      await assert(keepsInvariants, { seed, numRuns: 1, unbiased: true });
    }
    if (process.env.LOCK_TEST_DAYS) console.info(totals);
  },
  DAY_COUNT * TIMEOUT_MS_PER_DAY,
);
