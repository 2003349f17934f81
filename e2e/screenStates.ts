import type { Page } from '@playwright/test';
import { buildFileBytes } from '../test/sampleFiles';
import {
  chooseFiles,
  downloadFile,
  expectText,
  getField,
  openScenario,
  pressButtons,
} from './actions';

interface ScreenState {
  scenario: string;
  /** Pressed in turn after the scenario has loaded. */
  buttons?: (string | RegExp)[];
  finishSetup?(page: Page): Promise<unknown>;
}

const DEPOSIT_ROW = /^Flat deposit/;
const GYM_ROW = /^Cancel gym/;
const MAXIMUM_ROW = /^Wohnungsübergabeprotokoll/;
const EXPORTS = 'Reports & backup';

function scrollToHeading(name: string) {
  return (page: Page) =>
    page.getByRole('heading', { name, exact: true }).evaluate(heading => {
      heading.style.scrollMarginTop = '32px';
      heading.scrollIntoView();
    });
}

function waitForText(text: string | RegExp) {
  return (page: Page) => expectText(page, text);
}

/** An unanswered print request holds the operation in progress. */
function pressWithPendingPrint(buttonName: string) {
  return async (page: Page) => {
    await page.route('/print-pdf', () => undefined);
    await pressButtons(page, buttonName);
  };
}

/** Every screen and state, for the screenshots and the accessibility scan. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  setup: { scenario: 'first-run' },
  'setup-invalid': { scenario: 'first-run', buttons: ['Save'] },
  'setup-currency': { scenario: 'first-run', buttons: [/^Currency/] },
  'setup-date': { scenario: 'first-run', buttons: [/^Departure date/] },
  home: { scenario: 'sample' },
  'home-scrolled': {
    scenario: 'sample',
    finishSetup: scrollToHeading('Overdue, 1 task'),
  },
  'home-empty': { scenario: 'empty' },
  'home-no-match': {
    scenario: 'sample',
    finishSetup: page => page.getByRole('searchbox').fill('piano'),
  },
  'home-completed': { scenario: 'completed' },
  'home-maximum': { scenario: 'maximum' },
  'home-permission-denied': { scenario: 'permission-denied' },
  templates: {
    scenario: 'sample',
    buttons: ['Add task', 'Pick from common tasks'],
    finishSetup: page =>
      page.getByRole('checkbox', { name: /^Hand back/ }).click(),
  },
  'edit-new': { scenario: 'empty', buttons: ['Add task'] },
  'edit-existing': { scenario: 'sample', buttons: [DEPOSIT_ROW, 'Edit'] },
  'edit-invalid': {
    scenario: 'permission-denied',
    buttons: [DEPOSIT_ROW, 'Edit'],
    async finishSetup(page) {
      await getField(page, 'Expected refund').fill('12.3456');
      await pressButtons(page, 'Save');
    },
  },
  'edit-delete': {
    scenario: 'sample',
    buttons: [DEPOSIT_ROW, 'Edit', 'Delete task'],
  },
  'edit-write-failed': {
    scenario: 'disk-full',
    buttons: [DEPOSIT_ROW, 'Edit', 'Save'],
  },
  task: { scenario: 'sample', buttons: [DEPOSIT_ROW] },
  'task-evidence': {
    scenario: 'sample',
    buttons: [DEPOSIT_ROW],
    finishSetup: scrollToHeading('Attachments'),
  },
  'task-simple': { scenario: 'sample', buttons: [GYM_ROW] },
  'task-step-recorded': {
    scenario: 'sample',
    buttons: [/^Return the router/, /^Mark done/],
  },
  'task-deadline': {
    scenario: 'sample',
    buttons: [GYM_ROW, /^Mark done/, 'Set new deadline'],
  },
  'task-close': { scenario: 'sample', buttons: [DEPOSIT_ROW, 'Mark closed'] },
  'task-settled': { scenario: 'completed', buttons: [DEPOSIT_ROW] },
  'task-payment': {
    scenario: 'sample',
    buttons: [DEPOSIT_ROW, 'Add payment'],
    finishSetup: page => getField(page, 'Amount').fill('750'),
  },
  'task-deduction': {
    scenario: 'sample',
    buttons: [DEPOSIT_ROW, /^Deduction of EUR 400/],
  },
  'task-entry': { scenario: 'sample', buttons: [GYM_ROW, 'Add entry'] },
  'task-expected-refund': {
    scenario: 'sample',
    buttons: [GYM_ROW, 'Add expected refund'],
  },
  'task-maximum-refund': {
    scenario: 'maximum',
    buttons: [MAXIMUM_ROW],
    finishSetup: scrollToHeading('Refund'),
  },
  'task-maximum-payment': {
    scenario: 'maximum',
    buttons: [MAXIMUM_ROW, /^Payment of/],
  },
  'attachments-30': {
    scenario: 'maximum',
    buttons: [MAXIMUM_ROW],
    finishSetup: scrollToHeading('Attachments'),
  },
  'attachments-limit': {
    scenario: 'maximum',
    buttons: [MAXIMUM_ROW, 'Camera'],
  },
  'attachments-camera-denied': {
    scenario: 'permission-denied',
    buttons: [GYM_ROW, 'Camera'],
  },
  'attachments-rejected': {
    scenario: 'sample',
    buttons: [GYM_ROW],
    finishSetup: page =>
      chooseFiles(page, 'Choose file', {
        'Contract.docx': buildFileBytes('docx'),
        'Scan.pdf': new Uint8Array(),
        'Receipt.pdf': buildFileBytes('pdf'),
      }),
  },
  'viewer-image': {
    scenario: 'sample',
    buttons: [DEPOSIT_ROW, 'Open Carpet.jpg'],
  },
  'viewer-pdf': {
    scenario: 'sample',
    buttons: [DEPOSIT_ROW, 'Open Handover.pdf'],
    finishSetup: waitForText('Page 1 of 2'),
  },
  'viewer-rename': {
    scenario: 'sample',
    buttons: [DEPOSIT_ROW, 'Open Carpet.jpg', 'Rename'],
  },
  'viewer-damaged-image': {
    scenario: 'maximum',
    buttons: [MAXIMUM_ROW, 'Open Damaged.jpg'],
    finishSetup: waitForText('Can’t show this image'),
  },
  'viewer-damaged-pdf': {
    scenario: 'maximum',
    buttons: [MAXIMUM_ROW, 'Open Damaged.pdf'],
    finishSetup: waitForText('Can’t show this PDF'),
  },
  'viewer-failed': {
    scenario: 'over-limit',
    buttons: [DEPOSIT_ROW, /^Open Inventory/],
  },
  refunds: { scenario: 'sample', buttons: [/^Outstanding/] },
  'refunds-empty': { scenario: 'empty', buttons: [/^Outstanding/] },
  'refunds-completed': { scenario: 'completed', buttons: [/^Outstanding/] },
  'refunds-maximum': { scenario: 'maximum', buttons: [/^Outstanding/] },
  'follow-up': {
    scenario: 'sample',
    buttons: [DEPOSIT_ROW, /^Follow-up message/],
  },
  exports: { scenario: 'sample', buttons: [EXPORTS] },
  'exports-backup-ready': {
    scenario: 'sample',
    buttons: [EXPORTS, 'Export backup'],
  },
  'exports-over-limit': {
    scenario: 'over-limit',
    buttons: [EXPORTS, 'Export backup'],
  },
  'exports-restore-preview': {
    scenario: 'sample',
    buttons: [EXPORTS, 'Export backup'],
    async finishSetup(page) {
      const { bytes } = await downloadFile(page, 'Choose where to save');
      await chooseFiles(page, 'Restore backup', { 'backup.json': bytes });
      await expectText(page, 'Restore this backup?');
    },
  },
  'exports-restore-invalid': {
    scenario: 'sample',
    buttons: [EXPORTS],
    finishSetup: page =>
      chooseFiles(page, 'Restore backup', {
        'backup.json': Buffer.from('{"formatVersion": 1, "move": {'),
      }),
  },
  'exports-progress': {
    scenario: 'sample',
    buttons: [EXPORTS, /^Evidence pack/],
    finishSetup: pressWithPendingPrint('Create evidence pack'),
  },
  'report-selection': {
    scenario: 'sample',
    buttons: [EXPORTS, /^Closure report/],
  },
  'report-empty': { scenario: 'empty', buttons: [EXPORTS, /^Closure report/] },
  'report-loading': {
    scenario: 'sample',
    buttons: [EXPORTS, /^Closure report/],
    finishSetup: pressWithPendingPrint('Preview report'),
  },
  'report-preview': {
    scenario: 'sample',
    buttons: [EXPORTS, /^Closure report/, 'Preview report'],
    finishSetup: waitForText(/^Page 1 of/),
  },
  settings: { scenario: 'sample', buttons: ['Settings'] },
  'settings-maximum': { scenario: 'maximum', buttons: ['Settings'] },
  'settings-permission-denied': {
    scenario: 'permission-denied',
    buttons: ['Settings'],
    finishSetup: page =>
      page
        .getByRole('button', { name: /^Notifications/ })
        .scrollIntoViewIfNeeded(),
  },
  'settings-move': { scenario: 'sample', buttons: ['Settings', /edit move$/] },
  'settings-about': { scenario: 'sample', buttons: ['Settings', /^About/] },
  'settings-delete-advice': {
    scenario: 'sample',
    buttons: ['Settings', 'Delete all move data'],
  },
  'settings-delete-confirm': {
    scenario: 'sample',
    buttons: ['Settings', 'Delete all move data', 'Continue'],
  },
  lock: { scenario: 'locked' },
  'lock-removed': { scenario: 'no-screen-lock' },
  fatal: { scenario: 'missing-key' },
  'render-error': { scenario: 'render-error' },
  'fatal-reset': { scenario: 'missing-key', buttons: ['Reset app data'] },
};

/** Longer than every transition of the app. */
const ANIMATION_TIMEOUT_MS = 700;

export async function openScreenState(
  page: Page,
  { scenario, buttons = [], finishSetup }: ScreenState,
  fontScale = 1,
) {
  await openScenario(page, scenario, `&fontScale=${fontScale}`);
  await pressButtons(page, ...buttons);
  if (finishSetup) {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await finishSetup(page);
  }
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}
