import { expect, test, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { buildPdfDocument } from '../test/sampleFiles';
import {
  chooseFiles,
  downloadFile,
  expectText,
  getButton,
  openScenario,
  pressButtons,
  selectOption,
} from './actions';
import { addAndOpenTask, addDeduction, addPayment, setUpMove } from './flows';

async function expectFigures(page: Page, ...labels: string[]) {
  for (const name of labels) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }
}

test('a move, a task and a payment survive a reload', async ({ page }) => {
  await setUpMove(page, 'Leaving Berlin');
  await addAndOpenTask(page, 'Router', '60');
  await addPayment(page, '14,99');
  await expectFigures(page, 'Outstanding EUR 45.01');

  await page.reload();

  await expect(
    getButton(page, /^Router, .*EUR 45.01 outstanding/),
  ).toBeVisible();
});

test('a disputed deposit ends in an evidence pack that unzip opens', async ({
  page,
}) => {
  await setUpMove(page, 'Leaving Berlin');
  await addAndOpenTask(page, 'Flat deposit', '1,800');
  await addPayment(page, '1,250');
  await addDeduction(page, '150', 'Final cleaning', 'Accepted');
  await addDeduction(page, '400', 'Carpet', 'Disputed');
  await expectFigures(
    page,
    'Expected EUR 1,800.00',
    'Received EUR 1,250.00',
    'Deducted EUR 150.00',
    'Outstanding EUR 400.00',
  );
  await expectText(page, 'EUR 400.00 disputed');

  const photo = await page.screenshot({ type: 'jpeg' });
  await chooseFiles(page, 'Choose file', { 'Carpet.jpg': photo });
  await pressButtons(page, /^Evidence pack/, 'Create evidence pack');
  const { path } = await downloadFile(page, 'Choose where to save');

  expect(execFileSync('unzip', ['-Z1', path], { encoding: 'utf8' })).toBe(
    'Closure report.pdf\n1 Flat deposit/Carpet.jpg\n',
  );
  expect(
    execFileSync('unzip', ['-p', path, '1 Flat deposit/Carpet.jpg']).equals(
      photo,
    ),
  ).toBe(true);
});

test('a Berlin to Tokyo move keeps comma decimals through a currency change and a restore', async ({
  browser,
}) => {
  const oldPhone = await browser.newPage({
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
  });
  await setUpMove(oldPhone, 'Berlin → 東京');
  await addAndOpenTask(oldPhone, 'Kaution', '2.450,50');
  await addPayment(oldPhone, '1.000');
  await pressButtons(oldPhone, 'Back', 'Settings', /^Currency/);
  await oldPhone.getByRole('searchbox').fill('yen');
  await selectOption(oldPhone, 'JPY, Yen');
  await pressButtons(oldPhone, 'Back');
  await expect(getButton(oldPhone, /^Outstanding JPY 1\.450,50/)).toBeVisible();
  await pressButtons(oldPhone, 'Reports & backup', 'Export backup');
  const { bytes } = await downloadFile(oldPhone, 'Choose where to save');

  const newPhone = await browser.newPage({
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
  });
  await newPhone.goto('/');
  await chooseFiles(newPhone, 'Restore backup', { 'backup.json': bytes });
  await pressButtons(newPhone, 'Restore');

  await expectText(newPhone, 'Berlin → 東京');
  await expect(
    getButton(newPhone, 'Outstanding JPY 1,450.50, JPY 1,000.00 received'),
  ).toBeVisible();
});

test('a utility deposit ends at zero after a final bill and a refund', async ({
  page,
}) => {
  await setUpMove(page, 'Leaving Berlin');
  await addAndOpenTask(page, 'Electricity deposit', '2,000');
  await addDeduction(page, '612.40', 'Final bill', 'Accepted');
  await addPayment(page, '1,387.60');

  await expectFigures(page, 'Outstanding EUR 0.00');
  await expectText(page, 'Settled');
});

test('an attached PDF opens with its pages', async ({ page }) => {
  await openScenario(page, 'sample');
  await pressButtons(page, /^Cancel gym/);
  await chooseFiles(page, 'Choose file', {
    'Contract.pdf': buildPdfDocument([['One'], ['Two'], ['Three']]),
  });
  await pressButtons(page, 'Open Contract.pdf');

  await expectText(page, 'Page 1 of 3');
});
