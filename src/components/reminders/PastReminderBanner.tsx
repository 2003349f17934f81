import type { ReactElement } from 'react';
import type { CalendarDate } from '../../domain/dates';
import type { ReminderLeadDays } from '../../domain/records';
import { getFireTimeMs } from '../../domain/reminders';
import { usePlatform } from '../../hooks/usePlatform';
import { Banner } from '../ui/Banner';

interface PastReminderBannerProps {
  deadline: CalendarDate | null;
  leadDays: ReminderLeadDays;
}

/** Renders nothing unless the reminder's fire time is past. */
export function PastReminderBanner({
  deadline,
  leadDays,
}: PastReminderBannerProps): ReactElement | null {
  const { clock, localization } = usePlatform();
  const isPast =
    deadline !== null &&
    getFireTimeMs(deadline, leadDays, localization.getTimeZone()) <=
      clock.getEpochMs();
  return isPast ? (
    <Banner
      icon="time"
      tone="warning"
      message="The reminder time has already passed, so no reminder is scheduled."
    />
  ) : null;
}
