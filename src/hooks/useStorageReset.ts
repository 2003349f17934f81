import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const StorageResetContext = createContext<(() => void) | null>(null);

/** Returns the function that deletes all storage and restarts at first run. */
export function useStorageReset(): () => void {
  return useRequiredContext(StorageResetContext, 'StorageResetContext');
}
