interface ChatMessage {
  sender: string;
  body: string;
  /** Without a timestamp or quotation marks, "Name: text" can also be the owner's own note. */
  isSenderCertain: boolean;
}

const SENDER = String.raw`~?\s?([^:\n]{1,80}):`;
const BRACKETED_TIMESTAMP = String.raw`\[[^\]\n]{0,30}\p{Nd}[:./]\p{Nd}[^\]\n]{0,30}\]`;
const DASHED_TIMESTAMP = String.raw`\p{Nd}[\p{Nd}/.-]{2,9}[,،]?\s\p{Nd}{1,2}[:.]\p{Nd}{2}[^\n-]{0,12}-`;
/** The line headers of WhatsApp on iOS and Android, and of Telegram. */
const HEADER_PATTERN = new RegExp(
  String.raw`^(?:${BRACKETED_TIMESTAMP}|${DASHED_TIMESTAMP})\s?${SENDER}|^([^\n,]{1,80}),\s${BRACKETED_TIMESTAMP}:?`,
  'gmu',
);
/** The form in which Share Import prefills a message. */
const QUOTATION_PATTERN = /^([^:\n]{1,80}):\s“([^]*)”$/u;
const LABEL_PATTERN = /^(\p{L}[\p{L}\p{M}.' -]{0,40}):\s/u;

/** Splits pasted chat lines at their headers. Returns an empty array for other text. */
export function splitChatMessages(text: string): Pick<ChatMessage, 'sender' | 'body'>[] {
  const headers = [...text.matchAll(HEADER_PATTERN)];
  return headers.map((header, index) => ({
    sender: (header[1] ?? header[2] ?? '').trim(),
    body: text.slice(header.index + header[0].length, headers[index + 1]?.index),
  }));
}

/** Returns the last sender of pasted chat lines with all their messages, or `null` for other text. */
export function parseChatMessage(text: string): ChatMessage | null {
  const messages = splitChatMessages(text);
  const sender = messages.at(-1)?.sender;
  if (sender) {
    const bodies = messages.filter((message) => message.sender === sender).map(({ body }) => body);
    return { sender, body: bodies.join('\n'), isSenderCertain: true };
  }

  const [, speaker, quotation] = QUOTATION_PATTERN.exec(text) ?? [];
  if (speaker && quotation)
    return { sender: speaker.trim(), body: quotation, isSenderCertain: true };

  const [label, labelSender] = LABEL_PATTERN.exec(text) ?? [];
  if (!label || !labelSender) return null;
  return { sender: labelSender.trim(), body: text.slice(label.length), isSenderCertain: false };
}
