import { createContext } from 'react';
import type { NotificationPermission } from '../platform/NotificationScheduler';
import { useRequiredContext } from './useRequiredContext';

interface NotificationPermissionState {
  /** Null until the first read completes. */
  permission: NotificationPermission | null;
  /** Prompts only if the user has not been asked before. Never rejects. */
  requestPermission(): Promise<void>;
}

export const NotificationPermissionContext =
  createContext<NotificationPermissionState | null>(null);

export function useNotificationPermission(): NotificationPermissionState {
  return useRequiredContext(
    NotificationPermissionContext,
    'NotificationPermissionContext',
  );
}
