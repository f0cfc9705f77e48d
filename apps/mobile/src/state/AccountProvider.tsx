import { buildReminderContext, getTier, type Timestamp } from '@iou/core';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useServices } from '../services/useServices';
import type { Account } from '../session/session';
import { AccountContextProvider, ReminderContextProvider } from './contexts';
import { useLocalState, useProfile } from './useLocalState';

const MINUTE_MS = 60_000;

/** Updates at the start of each minute, and when the app returns to the foreground. */
function useCurrentTime(): Timestamp {
  const { clock, foreground } = useServices();
  const [reading, setReading] = useState(() => ({ now: clock.getTime() }));
  useEffect(() => {
    const readClock = (): void => setReading({ now: clock.getTime() });
    const timer = setTimeout(readClock, MINUTE_MS - (reading.now % MINUTE_MS));
    const unsubscribe = foreground.subscribe(readClock);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, foreground, reading]);
  return reading.now;
}

function CurrentReminderContext({ children }: { children: ReactNode }): ReactNode {
  const now = useCurrentTime();
  const { digestTime } = useProfile();
  const tier = useLocalState((state) => getTier(state.dataset.entitlement, now));
  const { today, hasDigestTimePassed } = buildReminderContext(now, digestTime, tier);
  const context = useMemo(
    () => ({ today, hasDigestTimePassed, tier }),
    [today, hasDigestTimePassed, tier],
  );
  return <ReminderContextProvider value={context}>{children}</ReminderContextProvider>;
}

export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactNode {
  return (
    <AccountContextProvider value={account}>
      <CurrentReminderContext>{children}</CurrentReminderContext>
    </AccountContextProvider>
  );
}
