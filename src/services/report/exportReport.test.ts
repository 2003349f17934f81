import {
  buildDeduction,
  buildEntry,
  buildMove,
  buildPayment,
  buildStepEvent,
  buildTask,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertAttachment } from '../../../test/storageHelpers';
import { exportReport } from './exportReport';

const deposit = buildTask({
  provider: 'Linden Lettings',
  reference: 'RX-4471',
  deadline: '2027-02-28',
  notes: 'Private note',
  expectedRefundMinor: 180000,
  status: 'closed',
});
const router = buildTask({
  title: 'Return the router',
  expectedRefundMinor: 6000,
});
const taskId = deposit.id;

async function renderReportText(options = {}) {
  const context = await createTestContext({
    moves: [
      buildMove({ senderName: 'The tenant', forwardingAddress: 'Rua Nova 1' }),
    ],
    tasks: [deposit, router],
    stepEvents: [
      buildStepEvent({ taskId, date: '2026-10-28' }),
      buildStepEvent({ taskId, status: 'closed' }),
    ],
    entries: [buildEntry({ taskId })],
    payments: [buildPayment({ taskId, amountMinor: 125000, note: 'Transfer' })],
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
  await insertAttachment(context, { taskId });
  await exportReport(context, {
    taskIds: [deposit.id, router.id],
    includesEntries: true,
    ...options,
  });
  const [, body] = context.pdfGenerator.requests[0].html.split('<body>');
  return body
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

test.each([
  'Leaving Berlin Prepared by The tenant',
  'Departure date 31 January 2027 Moving from Berlin Moving to Lisbon Forwarding address Rua Nova 1',
  'Summary EUR 460.00 is outstanding',
  'Status Closed Provider Linden Lettings Reference RX-4471 Deadline 28 Feb 2027',
  'Notice sent 28 Oct 2026 Equipment returned Skipped',
  'Expected refund EUR 1,800.00',
  'Payment received: Transfer − EUR 1,250.00',
  'Deduction accepted: Final cleaning − EUR 150.00',
  'Outstanding EUR 400.00 Of which disputed EUR 400.00',
  'Disputed deductions 9 Jan 2027 Carpet EUR 400.00',
  '9 Jan 2027 Called the office.',
  'Handover.pdf',
])('contains %j', async expected => {
  expect(await renderReportText()).toContain(expected);
});

test('ends with the move total', async () => {
  expect(await renderReportText()).toMatch(
    /Move total .* Outstanding EUR 460.00 Of which disputed EUR 400.00$/,
  );
});

test('totals only the selected tasks', async () => {
  expect(await renderReportText({ taskIds: [router.id] })).toMatch(
    /Total for the tasks in this report .* Outstanding EUR 60.00$/,
  );
});

test('omits unselected tasks', async () => {
  expect(await renderReportText({ taskIds: [router.id] })).not.toContain(
    'Flat deposit',
  );
});

test('omits entries when includesEntries is false', async () => {
  expect(await renderReportText({ includesEntries: false })).not.toContain(
    'Called the office',
  );
});

test('omits task notes', async () => {
  expect(await renderReportText()).not.toContain('Private note');
});

test('escapes markup in every text field', async () => {
  const text = '</title><img src=x>&';
  const context = await createTestContext({
    moves: [
      buildMove({
        name: text,
        origin: text,
        destination: text,
        senderName: text,
        forwardingAddress: text,
      }),
    ],
    tasks: [{ ...deposit, title: text, provider: text, reference: text }],
    entries: [buildEntry({ taskId, text })],
    payments: [buildPayment({ taskId, note: text })],
    deductions: [
      buildDeduction({ taskId, reason: text }),
      buildDeduction({ taskId, reason: text, status: 'disputed' }),
    ],
  });
  await insertAttachment(context, { taskId, filename: text });
  await exportReport(context, { taskIds: [taskId], includesEntries: true });
  const { html } = context.pdfGenerator.requests[0];
  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;/title&gt;&lt;img src=x&gt;&amp;');
});

test.each([
  ['DE', 595, 842],
  ['US', 612, 792],
])(
  'uses for countryCode %s a page of %d by %d points',
  async (countryCode, width, height) => {
    const context = await createTestContext({
      moves: [buildMove()],
      tasks: [deposit],
    });
    context.localization.countryCode = countryCode;
    await exportReport(context, { taskIds: [taskId], includesEntries: true });
    expect(context.pdfGenerator.requests[0].layout).toMatchObject({
      width,
      height,
    });
  },
);
