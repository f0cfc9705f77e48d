import type { ReminderContext } from '@iou/core';
import { createRequiredContext } from '../services/createRequiredContext';
import type { Account, Session } from '../session/session';

export const [SessionProvider, useSession] = createRequiredContext<Session>('SessionProvider');

export const [AccountContextProvider, useAccount] =
  createRequiredContext<Account>('AccountProvider');

export const [ReminderContextProvider, useReminderContext] =
  createRequiredContext<ReminderContext>('AccountProvider');
