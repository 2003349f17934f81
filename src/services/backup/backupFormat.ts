import { z } from 'zod';
import { findCurrency } from '../../domain/currencies';
import {
  activityEntrySchema,
  attachmentSchema,
  BYTES_PER_MEGABYTE,
  deductionSchema,
  moveSchema,
  paymentSchema,
  stepEventSchema,
  taskSchema,
} from '../../domain/records';

export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_RECORDS = 100000;
export const MAX_BACKUP_DEPTH = 16;

/** Accepts a null or absent value as defaultValue. */
function addDefault<Output>(
  schema: z.ZodType<Output>,
  defaultValue: NoInfer<Output>,
): z.ZodType<Output> {
  return z.preprocess(value => value ?? defaultValue, schema);
}

const backupMoveSchema = moveSchema
  .extend({
    origin: addDefault(moveSchema.shape.origin, ''),
    destination: addDefault(moveSchema.shape.destination, ''),
    minorUnitExponent: moveSchema.shape.minorUnitExponent.nullish(),
    senderName: addDefault(moveSchema.shape.senderName, null),
    forwardingAddress: addDefault(moveSchema.shape.forwardingAddress, null),
  })
  .transform((move, context) => {
    const minorUnitExponent =
      move.minorUnitExponent ?? findCurrency(move.currency)?.exponent;
    if (minorUnitExponent === undefined) {
      context.addIssue({
        code: 'custom',
        path: ['currency'],
        message: 'currency has no known exponent',
      });
      return z.NEVER;
    }
    return { ...move, minorUnitExponent };
  });

const backupTaskSchema = taskSchema.extend({
  category: z.string().toLowerCase().pipe(taskSchema.shape.category),
  provider: addDefault(taskSchema.shape.provider, null),
  deadline: addDefault(taskSchema.shape.deadline, null),
  reference: addDefault(taskSchema.shape.reference, null),
  notes: addDefault(taskSchema.shape.notes, null),
  expectedRefundMinor: addDefault(taskSchema.shape.expectedRefundMinor, null),
  // Notification ids belong to the device that wrote the file.
  notificationId: z.null().catch(null),
});

/** BackupParser has replaced the base64 in data with the path of the decoded file. */
const backupAttachmentSchema = attachmentSchema
  .omit({ blobId: true })
  .extend({ sha256: attachmentSchema.shape.sha256.nullish(), data: z.string() })
  .transform(({ data, ...attachment }) => ({ ...attachment, dataPath: data }));

export const backupSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: moveSchema.shape.createdAt,
  move: backupMoveSchema,
  tasks: z.array(backupTaskSchema),
  stepEvents: z.array(stepEventSchema),
  entries: z.array(activityEntrySchema),
  payments: z.array(
    paymentSchema.extend({ note: addDefault(paymentSchema.shape.note, null) }),
  ),
  deductions: addDefault(z.array(deductionSchema), []),
  attachments: z.array(backupAttachmentSchema),
});

export type Backup = z.output<typeof backupSchema>;
