import { formatShortDate } from '../../domain/dates';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { readSettings } from '../../services/settings';
import { getLocalDate } from '../../services/time';

interface BackupStatus {
  /** Null before the first saved backup. */
  lastBackupDateText: string | null;
  isUpToDate: boolean;
}

export function useBackupStatus(): BackupStatus {
  const services = useServices();
  const today = useToday();
  const { lastBackupAt, lastBackupRevision, dataRevision } =
    useDatabaseQuery(readSettings);
  return {
    lastBackupDateText:
      lastBackupAt &&
      formatShortDate(getLocalDate(services, lastBackupAt), today),
    isUpToDate: lastBackupRevision === dataRevision,
  };
}
