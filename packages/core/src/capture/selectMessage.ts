import { parseQuickAdd, type QuickAddContext } from '../quickAdd';
import { toQuickAddText, type CapturedMessage } from './capturedMessage';

const WEIGHTS = { amount: 3, kind: 3, promisedDate: 2, sender: 1 };

function scoreMessage(message: CapturedMessage, context: QuickAddContext): number {
  const text = toQuickAddText(message);
  const { amountMinorUnits, promisedDate } = parseQuickAdd(text, context);
  // Any number would make the kind `money`, so the kind is read from the words alone.
  const { kind } = parseQuickAdd(text.replace(/\p{Nd}/gu, ''), context);
  return (
    (amountMinorUnits === null ? 0 : WEIGHTS.amount) +
    (kind === 'other' ? 0 : WEIGHTS.kind) +
    (promisedDate === null ? 0 : WEIGHTS.promisedDate) +
    (message.sender === null ? 0 : WEIGHTS.sender)
  );
}

/** Returns the index of the message that fills most of an item, the later one on a tie. */
export function selectMessageIndex(
  messages: readonly CapturedMessage[],
  context: QuickAddContext,
): number {
  const scores = messages.map((message) => scoreMessage(message, context));
  return scores.lastIndexOf(Math.max(...scores));
}
