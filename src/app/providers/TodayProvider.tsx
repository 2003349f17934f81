import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useForegroundListener } from '../../hooks/useForegroundListener';
import { usePlatform } from '../../hooks/usePlatform';
import { TodayContext } from '../../hooks/useToday';
import { getToday } from '../../services/time';

const MS_PER_MINUTE = 60 * 1000;

/** Rereads the date on foreground and on each minute, which covers midnight, clock and zone changes. */
export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const platform = usePlatform();
  const [today, setToday] = useState(() => getToday(platform));

  useForegroundListener(() => setToday(getToday(platform)));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refreshToday(): void {
      setToday(getToday(platform));
      timer = setTimeout(
        refreshToday,
        MS_PER_MINUTE - (platform.clock.getEpochMs() % MS_PER_MINUTE),
      );
    }
    refreshToday();
    return () => clearTimeout(timer);
  }, [platform]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
