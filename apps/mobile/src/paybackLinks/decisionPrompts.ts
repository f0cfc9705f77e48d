import {
  acceptRequestedDate,
  confirmLinkDone,
  dismissLinkResponses,
  getFirstName,
  getRemainingMoney,
  LINK_RESPONSE_SNOOZE_DAY_COUNT,
  restorePromisedDate,
  type ActionContext,
  type CalendarDate,
  type Item,
  type Mutation,
  type PendingDecision,
} from '@iou/core';
import { msg, plural } from '@lingui/core/macro';
import type { Language } from '../i18n/language';

export interface DecisionChoice {
  label: string;
  undoMessage: string;
  buildMutations: (item: Item, context: ActionContext) => Mutation[];
}

export interface DecisionPrompt {
  title: string;
  description?: string;
  primaryChoice?: DecisionChoice;
  secondaryChoice?: DecisionChoice;
}

function getResponderName(item: Item, { i18n, formatter }: Language): string {
  return formatter.isolateText(getFirstName(item.personName) || i18n._(msg`Someone`));
}

function buildDismissChoice(label: string, { i18n }: Language): DecisionChoice {
  const dayCount = LINK_RESPONSE_SNOOZE_DAY_COUNT;
  const undoMessage = i18n._(
    msg({ message: plural(dayCount, { one: 'Snoozed for # day', other: 'Snoozed for # days' }) }),
  );
  return { label, undoMessage, buildMutations: dismissLinkResponses };
}

function buildDonePrompt(item: Item, language: Language): DecisionPrompt {
  const { i18n, formatter } = language;
  const name = getResponderName(item, language);
  const choices = {
    primaryChoice: {
      label: i18n._(msg`Confirm`),
      undoMessage: i18n._(msg`Resolved`),
      buildMutations: confirmLinkDone,
    },
    secondaryChoice: buildDismissChoice(i18n._(msg`Not yet`), language),
  };

  const remainingMoney = getRemainingMoney(item);
  if (remainingMoney && remainingMoney.amountMinorUnits > 0) {
    const amount = formatter.formatMoney(remainingMoney);
    const description = i18n._(msg`Confirm to log ${amount} and resolve this.`);
    return { title: i18n._(msg`${name} says it’s paid`), description, ...choices };
  }
  const title =
    item.kind === 'item' ? msg`${name} says it’s returned` : msg`${name} says it’s done`;
  return { title: i18n._(title), description: i18n._(msg`Confirm to resolve this.`), ...choices };
}

function buildMoreTimePrompt(
  item: Item,
  decision: Extract<PendingDecision, { type: 'more_time' }>,
  today: CalendarDate,
  language: Language,
): DecisionPrompt {
  const { i18n, formatter } = language;
  const name = getResponderName(item, language);
  const date = formatter.formatDate(decision.date, today);
  const previousDate = decision.previousDate && formatter.formatDate(decision.previousDate, today);

  const restoreChoice: DecisionChoice = {
    label: i18n._(previousDate ? msg`Back to ${previousDate}` : msg`Remove date`),
    undoMessage: i18n._(previousDate ? msg`Earlier date restored` : msg`Date removed`),
    buildMutations: (target, context) =>
      restorePromisedDate(target, decision.previousDate, context),
  };
  return {
    title: i18n._(msg`${name} asked for more time`),
    description: i18n._(
      previousDate ? msg`Until ${date}, instead of ${previousDate}` : msg`Until ${date}`,
    ),
    primaryChoice: {
      label: i18n._(decision.isRestorable ? msg`Keep new date` : msg`Got it`),
      undoMessage: i18n._(msg`Date kept`),
      buildMutations: acceptRequestedDate,
    },
    secondaryChoice: decision.isRestorable ? restoreChoice : undefined,
  };
}

function buildReplyPrompt(item: Item, language: Language): DecisionPrompt {
  const { i18n } = language;
  const name = getResponderName(item, language);
  return {
    title: i18n._(msg`${name} replied`),
    secondaryChoice: buildDismissChoice(i18n._(msg`Dismiss`), language),
  };
}

export function buildDecisionPrompt(
  item: Item,
  decision: PendingDecision,
  today: CalendarDate,
  language: Language,
): DecisionPrompt {
  switch (decision.type) {
    case 'done':
      return buildDonePrompt(item, language);
    case 'more_time':
      return buildMoreTimePrompt(item, decision, today, language);
    case 'reply':
      return buildReplyPrompt(item, language);
  }
}
