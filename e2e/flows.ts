import type { Page } from '@playwright/test';
import { getField, pressButtons, selectDate, selectOption } from './actions';

export async function setUpMove(page: Page, name: string) {
  await page.goto('/');
  await getField(page, 'Move name').fill(name);
  await selectDate(page, /^Departure date/, '2031-03-31');
  await pressButtons(page, 'Save');
}

/** Starts on the checklist and ends on the new task's screen. */
export async function addAndOpenTask(
  page: Page,
  title: string,
  expectedRefundText: string,
) {
  await pressButtons(page, 'Add task');
  await getField(page, 'Title').fill(title);
  await getField(page, 'Expected refund').fill(expectedRefundText);
  await pressButtons(page, 'Save', new RegExp(`^${title},`));
}

export async function addPayment(page: Page, amountText: string) {
  await pressButtons(page, 'Add payment');
  await getField(page, 'Amount').fill(amountText);
  await pressButtons(page, 'Save payment');
}

export async function addDeduction(
  page: Page,
  amountText: string,
  reason: string,
  status: string,
) {
  await pressButtons(page, 'Add deduction');
  await getField(page, 'Amount').fill(amountText);
  await getField(page, 'Reason').fill(reason);
  await selectOption(page, status);
  await pressButtons(page, 'Save deduction');
}
