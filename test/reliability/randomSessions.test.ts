import fc from 'fast-check';
import { requireMove } from '../../src/services/moves';
import { getMoveRefundSummary } from '../../src/services/refunds';
import { reconcileReminders } from '../../src/services/reminders';
import { buildMove, buildTask } from '../builders';
import { createTestContext } from '../createTestContext';
import { FAULT_MODES, runWithFault } from '../faultInjection';
import { getPropertyOptions } from '../propertyOptions';
import {
  expectBalancesToAddUp,
  expectNoOrphans,
  expectRemindersToMatchTasks,
} from './invariants';
import { AMOUNT_ACTIONS, USER_ACTIONS } from './userActions';

const NO_FAULT = { mode: 'error', callIndex: Infinity };

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(USER_ACTIONS)),
  seed: fc.noBias(fc.nat(100000)),
  fault: fc.oneof(
    { weight: 3, arbitrary: fc.constant(NO_FAULT) },
    {
      weight: 1,
      arbitrary: fc.record({
        mode: fc.constantFrom(...FAULT_MODES),
        callIndex: fc.oneof(fc.nat(4), fc.nat(40)),
      }),
    },
  ),
  relaunches: fc.nat(4).map(value => value === 0),
});

/** In thousandths of a unit, so that it is comparable across currencies. */
function getBalanceFaceValue({ database }) {
  return (
    getMoveRefundSummary(database).outstandingMinor *
    10 ** (3 - requireMove(database).minorUnitExponent)
  );
}

test('random actions, faults and relaunches keep every invariant', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' }),
      async steps => {
        let context = await createTestContext({
          moves: [buildMove()],
          tasks: [
            buildTask({ expectedRefundMinor: 180000 }),
            buildTask({ deadline: '2027-01-20', reminderOn: true }),
          ],
        });
        context.notificationScheduler.permission = 'granted';

        for (const { actionName, seed, fault, relaunches } of steps) {
          const previousBalance = getBalanceFaceValue(context);
          await runWithFault(context, fault.mode, fault.callIndex, async () => {
            await USER_ACTIONS[actionName](context, seed);
            await reconcileReminders(context);
          });

          if (relaunches || fault.mode === 'termination') {
            context.connection.close();
            context = await createTestContext({}, context);
            expectNoOrphans(context);
            expect(await context.fileSystem.listTemporaryPaths()).toEqual([]);
          }
          await reconcileReminders(context);
          expectRemindersToMatchTasks(context);
          expectBalancesToAddUp(context);
          if (!(actionName in AMOUNT_ACTIONS)) {
            expect(getBalanceFaceValue(context)).toBe(previousBalance);
          }
        }
      },
    ),
    getPropertyOptions(200),
  );
});
