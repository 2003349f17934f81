import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

type Name = string | RegExp;

export async function openScenario(
  page: Page,
  scenario: string,
  extraQuery = '',
) {
  await page.goto(`/?scenario=${scenario}${extraQuery}`);
  await page.getByRole('heading').first().waitFor();
}

export function getButton(page: Page, name: Name) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses each button in turn. */
export async function pressButtons(page: Page, ...names: Name[]) {
  for (const name of names) {
    await getButton(page, name).first().click();
  }
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function selectOption(page: Page, name: Name) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function selectDate(page: Page, fieldName: RegExp, date: string) {
  await pressButtons(page, fieldName);
  await page.getByLabel('Calendar').fill(date);
  await pressButtons(page, 'Done');
}

export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Record<string, Uint8Array>,
) {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  const chooser = await pendingChooser;
  await chooser.setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

export async function downloadFile(page: Page, buttonName: string) {
  const pendingDownload = page.waitForEvent('download');
  await pressButtons(page, buttonName);
  const path = await (await pendingDownload).path();
  return { path, bytes: await readFile(path) };
}

export async function expectText(page: Page, text: Name) {
  await expect(
    page.getByText(text, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
}
