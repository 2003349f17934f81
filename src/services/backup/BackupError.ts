export type BackupErrorCode =
  | 'too_large'
  | 'newer_version'
  | 'empty'
  | 'not_json'
  | 'not_utf8'
  | 'truncated'
  | 'not_a_backup'
  | 'too_many_records'
  | 'too_deep'
  | 'invalid_field'
  | 'duplicate_id'
  | 'broken_reference'
  | 'amount_too_large'
  | 'too_many_attachments'
  | 'invalid_base64'
  | 'attachment_too_large'
  | 'size_mismatch'
  | 'type_mismatch'
  | 'checksum_mismatch';

/** A backup that is refused for its content, as opposed to an I/O failure. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** Location in the JSON document, such as ["tasks", 2, "deadline"]. */
  readonly path: readonly PropertyKey[];

  constructor(code: BackupErrorCode, path: readonly PropertyKey[] = []) {
    super(`backup refused with code ${code} at path [${path.join(', ')}]`);
    this.code = code;
    this.path = path;
  }
}
