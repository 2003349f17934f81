import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The library rejects when the user closes its open or save dialog. */
export function isCancellationError(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
