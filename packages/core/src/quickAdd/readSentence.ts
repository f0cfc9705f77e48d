import { parseChatMessage } from './chatMessage';
import { getKnownSpelling } from './person/knownNames';
import { isListedName } from './person/nameWords';
import type { QuickAddContext } from './quickAddContext';
import { containsAnyTag, hasAllTags, isUnknownWord } from './tokens/token';
import { tokenizeText, type Sentence } from './tokens/tokenize';

/** Whether the text speaks to someone ("you") or commits its writer ("I'll pay"). */
function isDirectSpeech({ tokens }: Sentence): boolean {
  const hasCommitment = tokens.some((token) => hasAllTags(token, ['payable', 'future']));
  return hasCommitment || containsAnyTag(tokens, ['addressee', 'demand']);
}

/** "Sam" is a name, but the label of "Reminder: I'll pay Sam" is not. */
function isName(label: string, context: QuickAddContext): boolean {
  return tokenizeText(label, context).tokens.some(
    (token) => isUnknownWord(token) || isListedName(token),
  );
}

/** Separates the sender from a pasted chat message. The owner's own note has no sender. */
export function readSentence(
  text: string,
  context: QuickAddContext,
): { sentence: Sentence; sender: string | null } {
  const message = parseChatMessage(text);
  if (message) {
    const sentence = tokenizeText(message.body, context);
    if (message.isSenderCertain || (isDirectSpeech(sentence) && isName(message.sender, context))) {
      return { sentence, sender: getKnownSpelling(message.sender, context.knownPersonNames) };
    }
  }
  return { sentence: tokenizeText(text, context), sender: null };
}
