import { MAX_LENGTHS } from '../contracts';
import { truncateText } from '../text';

/** Leaves room for the sender and the quotation marks. */
const MAX_BODY_LENGTH = MAX_LENGTHS.quickAddText - MAX_LENGTHS.personName - 4;

/** One message of a shared chat, text or screenshot. */
export interface CapturedMessage {
  /** `null` when the user wrote the message or its author is unknown. */
  sender: string | null;
  body: string;
}

/** Quotes a sender's words, so that Quick Add reads their "I" as the other person. */
export function toQuickAddText({ sender, body }: CapturedMessage): string {
  const text = truncateText(body, MAX_BODY_LENGTH);
  return sender === null ? text : `${sender}: “${text}”`;
}

/** The other person of a one-to-one chat, to whom the user's own messages are addressed. */
export function findOnlySender(messages: readonly CapturedMessage[]): string | null {
  const senders = new Set(messages.flatMap(({ sender }) => sender ?? []));
  const [firstSender = null] = senders;
  return senders.size === 1 ? firstSender : null;
}
