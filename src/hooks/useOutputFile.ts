import { useEffect, useState } from 'react';
import type { OutputFile } from '../services/outputFiles';

interface OutputFileState {
  /** Null while loading and after a failure. */
  file: OutputFile | null;
  hasFailed: boolean;
  retryCreation(): void;
}

/** Holds the result of createFile while mounted, and releases it afterwards. createFile must be memoized. */
export function useOutputFile(
  createFile: () => Promise<OutputFile>,
): OutputFileState {
  const [result, setResult] = useState<OutputFile | 'failed' | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const pendingFile = createFile().catch(() => null);
    pendingFile.then(file => {
      if (isCurrent) {
        setResult(file ?? 'failed');
      }
    });
    return () => {
      isCurrent = false;
      setResult(null);
      pendingFile.then(file => file?.releaseFile());
    };
  }, [createFile, attemptCount]);

  return {
    file: result === 'failed' ? null : result,
    hasFailed: result === 'failed',
    retryCreation: () => setAttemptCount(count => count + 1),
  };
}
