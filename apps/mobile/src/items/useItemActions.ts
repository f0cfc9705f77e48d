import {
  addDays,
  getRemainingMoney,
  logPromise,
  markResponded,
  reopenItem,
  resolveItem,
  snoozeItem,
  type CalendarDate,
  type Item,
  type Resolution,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useFormatter } from '../i18n/language';
import { useCommitAction } from '../state/useCommitAction';
import { useToday } from '../state/useLocalState';

/** Each resolves to whether it was saved. */
interface ItemActions {
  snoozeItem: (dayCount: number) => Promise<boolean>;
  markAsResponded: () => Promise<boolean>;
  logNewPromise: (date: CalendarDate) => Promise<boolean>;
  resolveItem: (resolution: Resolution) => Promise<boolean>;
  reopenItem: () => Promise<boolean>;
}

/** Resolving an item with a balance asks what became of it. */
export function hasRemainingBalance(item: Item): boolean {
  return (getRemainingMoney(item)?.amountMinorUnits ?? 0) > 0;
}

/** The status changes of an item, with their confirmations and Undo. */
export function useItemActions(item: Item): ItemActions {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const today = useToday();
  const commitAction = useCommitAction();
  return {
    snoozeItem(dayCount) {
      const date = formatDate(addDays(today, dayCount), today);
      return commitAction((context) => snoozeItem(item, dayCount, context), {
        undoMessage: t`Snoozed until ${date}`,
      });
    },
    markAsResponded: () =>
      commitAction((context) => markResponded(item, context), {
        undoMessage: t`Marked as responded`,
      }),
    logNewPromise(promisedDate) {
      const date = formatDate(promisedDate, today);
      return commitAction((context) => logPromise(item, promisedDate, context), {
        undoMessage: t`Promised for ${date}`,
      });
    },
    resolveItem: (resolution) =>
      commitAction((context) => resolveItem(item, { resolution, source: 'owner' }, context), {
        undoMessage: t`Resolved`,
      }),
    reopenItem: () =>
      commitAction((context) => reopenItem(item, context), { confirmation: t`Reopened` }),
  };
}
