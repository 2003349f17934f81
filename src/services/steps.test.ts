import fc from 'fast-check';
import { buildTask } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { getPropertyOptions } from '../../test/propertyOptions';
import { TASK_STATUSES } from '../domain/records';
import { advanceTaskStep, closeTask, undoTaskStep } from './steps';

test('advancing, closing and undoing behave as a stack of recorded steps', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.constantFrom(
          advanceTaskStep,
          advanceTaskStep,
          closeTask,
          undoTaskStep,
        ),
        { maxLength: 25, size: 'max' },
      ),
      async actions => {
        const task = buildTask();
        const context = await createTestContext({ tasks: [task] });
        const expectedStack = [];
        for (const applyAction of actions) {
          const status = expectedStack.at(-1) ?? 'not_started';
          if (applyAction === undoTaskStep) {
            expectedStack.pop();
          } else if (status !== 'closed') {
            expectedStack.push(
              applyAction === closeTask
                ? 'closed'
                : TASK_STATUSES[TASK_STATUSES.indexOf(status) + 1],
            );
          }

          applyAction(context, task.id);

          expect(context.database.getRecord('tasks', task.id).status).toBe(
            expectedStack.at(-1) ?? 'not_started',
          );
          expect(
            context.database
              .listRecordsByTask('stepEvents', task.id)
              .map(event => event.status),
          ).toEqual(expectedStack);
        }
      },
    ),
    getPropertyOptions(200),
  );
});
