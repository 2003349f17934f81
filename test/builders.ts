import type {
  ActivityEntry,
  Attachment,
  Deduction,
  Move,
  Payment,
  RecordsByTable,
  StepEvent,
  TableName,
  Task,
} from '../src/domain/records';
import { TABLE_NAMES } from '../src/domain/records';
import type { Database } from '../src/platform/Database';
import { createId } from '../src/services/ids';
import { TEST_DATE, TEST_INSTANT } from './fakes/clock';

const MOVE_ID = '00000000-0000-4000-8000-000000000001';

type ChildOverrides<Item> = Partial<Item> & { taskId: string };

export type RecordSet = {
  [Table in TableName]?: readonly RecordsByTable[Table][];
};

export function insertRecords(database: Database, records: RecordSet): void {
  database.runTransaction(writer => {
    for (const table of TABLE_NAMES) {
      records[table]?.forEach(record => writer.upsertRecord(table, record));
    }
  });
}

export function buildMove(overrides: Partial<Move> = {}): Move {
  return {
    id: MOVE_ID,
    name: 'Leaving Berlin',
    departureDate: '2027-01-31',
    origin: 'Berlin',
    destination: 'Lisbon',
    currency: 'EUR',
    minorUnitExponent: 2,
    senderName: null,
    forwardingAddress: null,
    createdAt: TEST_INSTANT,
    updatedAt: TEST_INSTANT,
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: createId(),
    moveId: MOVE_ID,
    title: 'Flat deposit',
    category: 'home',
    provider: null,
    deadline: null,
    reference: null,
    notes: null,
    expectedRefundMinor: null,
    status: 'not_started',
    reminderOn: false,
    reminderLeadDays: 3,
    notificationId: null,
    createdAt: TEST_INSTANT,
    updatedAt: TEST_INSTANT,
    ...overrides,
  };
}

export function buildStepEvent(
  overrides: ChildOverrides<StepEvent>,
): StepEvent {
  return {
    id: createId(),
    status: 'notice_sent',
    date: TEST_DATE,
    createdAt: TEST_INSTANT,
    ...overrides,
  };
}

export function buildEntry(
  overrides: ChildOverrides<ActivityEntry>,
): ActivityEntry {
  return {
    id: createId(),
    text: 'Called the office.',
    date: TEST_DATE,
    createdAt: TEST_INSTANT,
    ...overrides,
  };
}

export function buildPayment(overrides: ChildOverrides<Payment>): Payment {
  return {
    id: createId(),
    amountMinor: 10000,
    date: TEST_DATE,
    note: null,
    ...overrides,
  };
}

export function buildDeduction(
  overrides: ChildOverrides<Deduction>,
): Deduction {
  return {
    id: createId(),
    amountMinor: 15000,
    reason: 'Final cleaning',
    date: TEST_DATE,
    status: 'accepted',
    ...overrides,
  };
}

export function buildAttachment(
  overrides: ChildOverrides<Attachment>,
): Attachment {
  return {
    id: createId(),
    filename: 'Handover.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1024,
    sha256: '0'.repeat(64),
    blobId: createId(),
    source: 'file',
    createdAt: TEST_INSTANT,
    ...overrides,
  };
}
