import type { TestContext } from './createTestContext';

const IO_METHODS = {
  fileSystem: [
    'createDirectory',
    'getFileSize',
    'readBase64',
    'readBase64Range',
    'appendText',
    'appendBase64',
    'moveFile',
    'deletePath',
  ],
  blobStore: ['appendChunk', 'readChunk', 'listBlobIds', 'deleteBlobs'],
  databaseManager: ['hasDatabase', 'openDatabase', 'deleteDatabase'],
  documentPicker: ['pickDocuments', 'copyDocument', 'releaseDocument'],
  imageResizer: ['resizeImage'],
  keyStore: ['get', 'set', 'remove'],
  notificationScheduler: [
    'listNotifications',
    'scheduleNotification',
    'cancelNotification',
    'cancelAllNotifications',
  ],
  pdfGenerator: ['generatePdf'],
  zipArchiver: ['zipDirectory'],
};

class InjectedError extends Error {}

/** "error" fails one call. "termination" also fails every later call, as when the process is killed. */
type FaultMode = 'error' | 'termination';
export const FAULT_MODES: FaultMode[] = ['error', 'termination'];

/** Runs operation with a fault at I/O call number callIndex, counted from 0. */
export async function runWithFault(
  context: TestContext,
  mode: FaultMode,
  callIndex: number,
  operation: () => unknown,
) {
  let callCount = 0;
  const restorers: (() => void)[] = [];

  function interceptMethod(service, method: string, isAsync: boolean) {
    const original = service[method];
    restorers.push(() => (service[method] = original));
    service[method] = (...args) => {
      const index = callCount++;
      if (index < callIndex || (index > callIndex && mode === 'error')) {
        return original(...args);
      }
      const error = new InjectedError(`${method} failed at callIndex ${index}`);
      if (isAsync) {
        return Promise.reject(error);
      }
      throw error;
    };
  }

  for (const [serviceName, methods] of Object.entries(IO_METHODS)) {
    methods.forEach(method =>
      interceptMethod(context[serviceName], method, true),
    );
  }
  interceptMethod(context.database, 'runTransaction', false);

  try {
    await operation();
    return { isSuccessful: true, wasFaultReached: callCount > callIndex };
  } catch (error) {
    if (!(error instanceof InjectedError)) {
      throw error;
    }
    return { isSuccessful: false, wasFaultReached: true };
  } finally {
    restorers.forEach(restoreMethod => restoreMethod());
  }
}
