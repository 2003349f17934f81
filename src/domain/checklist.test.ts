import fc from 'fast-check';
import { buildTask } from '../../test/builders';
import { TEST_DATE } from '../../test/fakes/clock';
import { getPropertyOptions } from '../../test/propertyOptions';
import { groupTasks, isTaskOverdue, sortTasks } from './checklist';
import { addDays } from './dates';
import { TASK_STATUSES } from './records';

test.each([
  ['2027-01-08', 'notice_sent', true],
  ['2027-01-09', 'notice_sent', false],
  ['2027-01-08', 'closed', false],
  [null, 'not_started', false],
])(
  'isTaskOverdue with deadline %s and status %s returns %s',
  (deadline, status, expected) => {
    expect(isTaskOverdue(buildTask({ deadline, status }), TEST_DATE)).toBe(
      expected,
    );
  },
);

test.each([
  [-1, 'overdue'],
  [0, 'next_7_days'],
  [7, 'next_7_days'],
  [8, 'later'],
])('groups a deadline %d days from today as %s', (dayOffset, expected) => {
  expect(
    groupTasks(
      [buildTask({ deadline: addDays(TEST_DATE, dayOffset) })],
      TEST_DATE,
    )[0].key,
  ).toBe(expected);
});

describe('ordering properties', () => {
  const tasksArbitrary = fc.array(
    fc
      .record({
        deadline: fc.option(
          fc
            .integer({ min: -3, max: 10 })
            .map(dayOffset => addDays(TEST_DATE, dayOffset)),
        ),
        status: fc.constantFrom(...TASK_STATUSES),
      })
      .map(buildTask),
    { maxLength: 30, size: 'max' },
  );

  function assertForAllTasks(checkTasks) {
    fc.assert(fc.property(tasksArbitrary, checkTasks), getPropertyOptions(200));
  }

  test('each group appears once, in the fixed order', () => {
    assertForAllTasks(tasks => {
      const keys = groupTasks(sortTasks(tasks), TEST_DATE).map(
        ({ key }) => key,
      );
      expect(keys).toEqual(
        ['overdue', 'next_7_days', 'later', 'no_deadline', 'closed'].filter(
          key => keys.includes(key),
        ),
      );
    });
  });

  test('deadlines of open tasks ascend', () => {
    assertForAllTasks(tasks => {
      const deadlines = sortTasks(tasks)
        .filter(task => task.deadline && task.status !== 'closed')
        .map(task => task.deadline);
      expect(deadlines).toEqual([...deadlines].sort());
    });
  });

  test('the order does not depend on the input order', () => {
    assertForAllTasks(tasks => {
      expect(sortTasks([...tasks].reverse())).toEqual(sortTasks(tasks));
    });
  });
});
