import type { FakeDeviceServices } from './fakes/deviceServices';
import { pressControls, typeText } from './renderApp';

/** Starts on the checklist. */
export async function addTask(title: string, expectedRefundText: string) {
  await pressControls('Add task');
  await typeText('Title', title);
  await typeText('Expected refund', expectedRefundText);
  await pressControls('Save');
}

/** Starts on a task's screen. */
export async function addPayment(amountText: string) {
  await pressControls('Add payment');
  await typeText('Amount', amountText);
  await pressControls('Save payment');
}

/** Starts on a task's screen. */
export async function addDeduction(
  amountText: string,
  reason: string,
  status: 'Accepted' | 'Disputed',
) {
  await pressControls('Add deduction');
  await typeText('Amount', amountText);
  await typeText('Reason', reason);
  await pressControls(status, 'Save deduction');
}

/** Starts on the checklist and ends on Reports & backup. */
export async function saveBackup(device: FakeDeviceServices) {
  await pressControls(
    'Reports & backup',
    'Export backup',
    'Choose where to save',
  );
  return device.fileExporter.savedFiles.at(-1);
}
