import { z } from 'zod';

// Hermes has no JIT, so zod's generated parsers would only add compile time.
z.config({ jitless: true });

export const TASK_CATEGORIES = [
  'home',
  'utility',
  'internet',
  'membership',
  'other',
] as const;

/** In step order. */
export const TASK_STATUSES = [
  'not_started',
  'notice_sent',
  'equipment_returned',
  'refund_settled',
  'closed',
] as const;

export const REMINDER_LEAD_DAYS = [0, 1, 3, 7] as const;
export const DEDUCTION_STATUSES = ['accepted', 'disputed'] as const;
export const ATTACHMENT_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/heic',
  'application/pdf',
] as const;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_ATTACHMENT_BYTES = 15 * BYTES_PER_MEGABYTE;
export const MAX_ATTACHMENTS_PER_TASK = 30;
export const MAX_FILENAME_LENGTH = 120;
export const SETTINGS_ID = 'settings';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer`);
}

/** Blank text is stored as null. */
function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform(text => text || null);
}

const idSchema = z.guid();
const calendarDateSchema = z.iso.date();
/** Normalized to UTC with milliseconds, so string order is time order. */
const instantSchema = z
  .string()
  // Other tools write a space before the time, or an offset without a colon.
  .transform(text =>
    text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(z.iso.datetime({ offset: true }))
  .transform(text => new Date(text).toISOString());

export const moveSchema = z.object({
  id: idSchema,
  name: createTextSchema(80).min(1, 'Enter a name for this move'),
  departureDate: z.iso.date('Choose the day you leave'),
  origin: createTextSchema(120),
  destination: createTextSchema(120),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Choose a currency'),
  /** Decimal places of every stored amount; at least the currency's own. */
  minorUnitExponent: z.int().min(0).max(3),
  senderName: createOptionalTextSchema(80),
  forwardingAddress: createOptionalTextSchema(300),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const taskSchema = z.object({
  id: idSchema,
  moveId: idSchema,
  title: createTextSchema(100).min(1, 'Enter a title'),
  category: z.enum(TASK_CATEGORIES),
  provider: createOptionalTextSchema(80),
  deadline: calendarDateSchema.nullable(),
  reference: createOptionalTextSchema(60),
  notes: createOptionalTextSchema(2000),
  expectedRefundMinor: z.int().min(0).nullable(),
  status: z.enum(TASK_STATUSES),
  reminderOn: z.boolean(),
  reminderLeadDays: z.literal(REMINDER_LEAD_DAYS),
  notificationId: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const stepEventSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  status: z.enum(TASK_STATUSES),
  date: calendarDateSchema,
  createdAt: instantSchema,
});

export const activityEntrySchema = z.object({
  id: idSchema,
  taskId: idSchema,
  date: calendarDateSchema,
  text: createTextSchema(500).min(1, 'Write what happened'),
  createdAt: instantSchema,
});

export const paymentSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  amountMinor: z.int('Enter an amount').positive('Enter an amount above zero'),
  date: calendarDateSchema,
  note: createOptionalTextSchema(200),
});

export const deductionSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  amountMinor: paymentSchema.shape.amountMinor,
  reason: createTextSchema(200).min(1, 'Enter the reason'),
  date: calendarDateSchema,
  status: z.enum(DEDUCTION_STATUSES),
});

export const attachmentSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  filename: createTextSchema(MAX_FILENAME_LENGTH).min(1, 'Enter a file name'),
  mimeType: z.enum(ATTACHMENT_MIME_TYPES),
  sizeBytes: z.int().positive().max(MAX_ATTACHMENT_BYTES),
  /** Hexadecimal digest of the original bytes, with which a restore detects damage. */
  sha256: z.hash('sha256').toLowerCase(),
  /** Key of the original bytes in the BlobStore. */
  blobId: idSchema,
  source: z.enum(['camera', 'file']),
  createdAt: instantSchema,
});

/** Separate from Attachment so that listing attachments reads no image data. */
const thumbnailSchema = z.object({
  /** Equals Attachment.id. */
  id: idSchema,
  jpegBase64: z.string().min(1),
});

const settingsSchema = z.object({
  id: z.literal(SETTINGS_ID),
  lockEnabled: z.boolean(),
  remindersEnabled: z.boolean(),
  /** Android reports "denied" before the first request; this distinguishes the two. */
  notificationPermissionRequested: z.boolean(),
  lastBackupAt: instantSchema.nullable(),
  /** Incremented by every transaction that changes backed-up data. */
  dataRevision: z.int().min(0),
  /** The dataRevision that the last saved backup contains. */
  lastBackupRevision: z.int().min(0).nullable(),
});

export type Move = Readonly<z.output<typeof moveSchema>>;
export type Task = Readonly<z.output<typeof taskSchema>>;
export type StepEvent = Readonly<z.output<typeof stepEventSchema>>;
export type ActivityEntry = Readonly<z.output<typeof activityEntrySchema>>;
export type Payment = Readonly<z.output<typeof paymentSchema>>;
export type Deduction = Readonly<z.output<typeof deductionSchema>>;
export type Attachment = Readonly<z.output<typeof attachmentSchema>>;
export type Thumbnail = Readonly<z.output<typeof thumbnailSchema>>;
export type Settings = Readonly<z.output<typeof settingsSchema>>;

export type TaskCategory = Task['category'];
export type TaskStatus = Task['status'];
export type ReminderLeadDays = Task['reminderLeadDays'];
export type DeductionStatus = Deduction['status'];
export type AttachmentMimeType = Attachment['mimeType'];

export interface RecordsByTable {
  moves: Move;
  tasks: Task;
  stepEvents: StepEvent;
  entries: ActivityEntry;
  payments: Payment;
  deductions: Deduction;
  attachments: Attachment;
  thumbnails: Thumbnail;
  settings: Settings;
}

export type TableName = keyof RecordsByTable;

export const RECORD_SCHEMAS: {
  [Table in TableName]: z.ZodType<RecordsByTable[Table]>;
} = {
  moves: moveSchema,
  tasks: taskSchema,
  stepEvents: stepEventSchema,
  entries: activityEntrySchema,
  payments: paymentSchema,
  deductions: deductionSchema,
  attachments: attachmentSchema,
  thumbnails: thumbnailSchema,
  settings: settingsSchema,
};

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as readonly TableName[];

/** Tables whose records have a taskId. */
export const TASK_CHILD_TABLE_NAMES = [
  'stepEvents',
  'entries',
  'payments',
  'deductions',
  'attachments',
] as const;

export type TaskChildTableName = (typeof TASK_CHILD_TABLE_NAMES)[number];
