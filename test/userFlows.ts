import type { FakeDeviceServices } from './fakes/deviceServices';
import { pressControls, typeText } from './renderApp';

/** Starts on a task's screen. */
export async function addPayment(amountText: string) {
  await pressControls('Add payment');
  await typeText('Amount', amountText);
  await pressControls('Save payment');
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
