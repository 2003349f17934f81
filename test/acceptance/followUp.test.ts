import {
  buildDeduction,
  buildMove,
  buildPayment,
  buildStepEvent,
  buildTask,
} from '../builders';
import {
  expectNoText,
  expectText,
  pressControls,
  renderTask,
  typeText,
} from '../renderApp';

const task = buildTask({
  provider: 'Linden Lettings',
  reference: 'RX-4471',
  expectedRefundMinor: 180000,
  status: 'notice_sent',
});
const taskId = task.id;

test('shares a draft made from the task’s facts', async () => {
  const device = await renderTask(task, {
    moves: [
      buildMove({ senderName: 'The tenant', forwardingAddress: 'Rua Nova 1' }),
    ],
    stepEvents: [buildStepEvent({ taskId, date: '2026-10-28' })],
    payments: [buildPayment({ taskId, amountMinor: 125000 })],
    deductions: [
      buildDeduction({ taskId }),
      buildDeduction({
        taskId,
        amountMinor: 40000,
        reason: 'Carpet',
        status: 'disputed',
      }),
    ],
  });
  await pressControls(/^Follow-up message/, 'Share message');
  expect(device.fileExporter.sharedTexts).toEqual([
    {
      subject: 'Follow-up: Flat deposit, RX-4471',
      message: [
        'Dear Linden Lettings,',
        'I am following up on “Flat deposit” (reference RX-4471). My move-out date is 31 January 2027. I gave notice on 28 October 2026.',
        'I expected a refund of EUR 1,800.00. So far I have received EUR 1,250.00, thank you. I have accepted EUR 150.00 in deductions. By my records, EUR 400.00 is still outstanding.',
        'I do not agree with this deduction:\n- Carpet: EUR 400.00',
        'Could you please let me know when I can expect the outstanding amount?',
        'My forwarding address is:\nRua Nova 1',
        'Kind regards,\nThe tenant',
      ].join('\n\n'),
    },
  ]);
});

test('signs the draft once the sender’s name is added', async () => {
  const device = await renderTask(task);
  await pressControls(/^Follow-up message/, 'Add your details');
  await typeText('Your name', 'The tenant');
  await pressControls('Save', 'Share message');
  expect(device.fileExporter.sharedTexts[0].message).toMatch(/The tenant$/);
});

test('keeps edited text when the sender’s name is added', async () => {
  const device = await renderTask(task);
  await pressControls(/^Follow-up message/);
  await typeText('Message', 'Any news?');
  await pressControls('Add your details');
  await typeText('Your name', 'The tenant');
  await pressControls('Save', 'Share message');
  expect(device.fileExporter.sharedTexts[0].message).toBe('Any news?');
});

test('is offered only after the task has started', async () => {
  await renderTask(buildTask());
  expectNoText('Follow-up message');
  await pressControls('Mark done: Notice sent');
  expectText('Follow-up message');
});
