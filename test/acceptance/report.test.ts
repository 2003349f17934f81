import { screen } from '@testing-library/react-native';
import { buildEntry, buildTask } from '../builders';
import { expectText, getButton, pressControls, renderApp } from '../renderApp';

const deposit = buildTask();

let device;

beforeEach(async () => {
  device = await renderApp({
    tasks: [deposit, buildTask({ title: 'Cancel gym' })],
    entries: [buildEntry({ taskId: deposit.id })],
  });
  await pressControls('Reports & backup', /^Closure report/);
});

test('selects all tasks by default', () => {
  expectText('2 of 2 tasks');
});

test('shows the PDF before it is saved', async () => {
  await pressControls('Preview report');
  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  await pressControls('Save a copy');
  expect(device.fileExporter.savedFiles).toMatchObject([
    { filename: 'Leaving Berlin closure report 2027-01-09.pdf' },
  ]);
});

test.each([
  [/^Cancel gym/, 'Cancel gym'],
  [/^Include activity entries/, 'Called the office'],
])('after unchecking %s omits %j', async (label, text) => {
  await pressControls(label, 'Preview report');
  expect(device.pdfGenerator.requests[0].html).not.toContain(text);
});

test('needs at least one task', async () => {
  await pressControls('Select none');
  expect(getButton('Preview report')).toBeDisabled();
});

test('offers another attempt after a failure', async () => {
  jest
    .spyOn(device.pdfGenerator, 'generatePdf')
    .mockRejectedValueOnce(new Error('timeout'));
  await pressControls('Preview report', 'Try again');
  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
});
