import { splitChatMessages } from '../quickAdd/chatMessage';
import { normalizeText, removeBidiControls, removeUnstorableCharacters } from '../text';
import type { CapturedMessage } from './capturedMessage';

/** A whole exported chat can be shared. Only its end is read. */
const MAX_TEXT_LENGTH = 50_000;
const MAX_MESSAGE_COUNT = 100;
/** Shorter text is one note, even when it has line breaks. */
const MAX_NOTE_LENGTH = 200;
/** What chat apps call the user in copied messages. */
const OWNER_LABELS = ['You', 'Me', 'Tú', 'Yo', 'आप', 'آپ', 'أنت'];

function splitMessages(text: string, ownerName: string): CapturedMessage[] {
  const ownerKeys = [ownerName, ...OWNER_LABELS].map(normalizeText);
  const chatMessages = splitChatMessages(text).map(({ sender, body }) => ({
    sender: ownerKeys.includes(normalizeText(sender)) ? null : sender,
    body,
  }));
  if (chatMessages.length > 0) return chatMessages;

  const paragraphs = text.length > MAX_NOTE_LENGTH ? text.split('\n') : [text];
  return paragraphs.map((body) => ({ sender: null, body }));
}

/** Splits copied chat lines into messages, and other long text into paragraphs. */
export function readSharedText(text: string, ownerName: string): CapturedMessage[] {
  const cleanText = removeBidiControls(removeUnstorableCharacters(text.slice(-MAX_TEXT_LENGTH)));
  return splitMessages(cleanText, ownerName)
    .map(({ sender, body }) => ({ sender, body: body.replace(/\s+/g, ' ').trim() }))
    .filter(({ body }) => /[\p{L}\p{N}]/u.test(body))
    .slice(-MAX_MESSAGE_COUNT);
}
