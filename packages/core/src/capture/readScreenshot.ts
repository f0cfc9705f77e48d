import type { CapturedMessage } from './capturedMessage';
import { findStatusBarBottom, readChatHeader, readName, type ChatHeader } from './chatHeader';
import { hasTrailingTime, isChatLabel, isNavigationLabel, removeTrailingTime } from './chatLabels';
import { isCentered, isRightAligned, type TextBlock } from './textBlock';

/** A word, or an amount with a currency sign. Icons are recognized as single characters. */
const CONTENT = /[\p{L}\p{M}]{2}|\p{Sc}\s?\p{Nd}|\p{Nd}\s?\p{Sc}/u;
const MIN_CHAT_TIMESTAMP_COUNT = 2;

export interface ScreenshotContent {
  messages: CapturedMessage[];
  /** True for a chat with timestamps but no readable message, as one in Arabic script appears. */
  hasUnreadableMessages: boolean;
}

function readContentLines({ lines }: TextBlock): string[] {
  return lines
    .map(removeTrailingTime)
    .filter((line) => line !== '' && !isChatLabel(line))
    .filter((line, _, allLines) => allLines.length > 1 || !isNavigationLabel(line));
}

function readChatMessage(block: TextBlock, header: ChatHeader): CapturedMessage {
  const lines = readContentLines(block);
  if (isRightAligned(block)) return { sender: null, body: lines.join(' ') };

  // A group chat prints the sender's name as the first line of a message.
  const [firstLine = '', ...otherLines] = lines;
  const memberName = header.isGroup && otherLines.length > 0 ? readName(firstLine) : null;
  if (memberName) return { sender: memberName, body: otherLines.join(' ') };
  return { sender: header.contactName, body: lines.join(' ') };
}

function readChatMessages(blocks: readonly TextBlock[]): CapturedMessage[] {
  const header = readChatHeader(blocks);
  return blocks
    .filter((block) => block.top >= header.bottom && !isCentered(block))
    .map((block) => readChatMessage(block, header));
}

/** Returns the messages from top to bottom, without the status bar, timestamps and labels. */
export function readScreenshot(unorderedBlocks: readonly TextBlock[]): ScreenshotContent {
  const blocks = [...unorderedBlocks].sort((first, second) => first.top - second.top);
  const statusBarBottom = findStatusBarBottom(blocks);
  const contentBlocks = blocks.filter(({ top }) => top >= statusBarBottom);
  const lines = contentBlocks.flatMap((block) => block.lines);
  const timestampCount = lines.filter(hasTrailingTime).length;
  const isChat = timestampCount >= MIN_CHAT_TIMESTAMP_COUNT || lines.some(isChatLabel);

  const candidates = isChat
    ? readChatMessages(blocks)
    : contentBlocks.map((block) => ({ sender: null, body: readContentLines(block).join(' ') }));
  const messages = candidates.filter(({ body }) => CONTENT.test(body));
  return { messages, hasUnreadableMessages: messages.length === 0 && timestampCount > 0 };
}
