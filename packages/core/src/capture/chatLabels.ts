import { normalizeText } from '../text';

/** "9:41" or "9:41 p. m.", with read ticks, which text recognition returns as slashes or V. */
const TRAILING_TIME = /(?:^|\s)\p{Nd}{1,2}:\p{Nd}{2}(?:\s?[ap]\.?\s?m\.?)?[\s✓✔√/v]*$/iu;

function buildLinePattern(alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.map(normalizeText).join('|')})[.…]*$`, 'u');
}

/** Presence lines, receipts and input placeholders, which only a chat shows. */
const CHAT_LABEL = buildLinePattern([
  'online|typing|last seen.*|active (now|.* ago)|tap here for .*|read|seen|delivered|edited',
  'forwarded|i?message|text message.*|type a message|write a message|.*end-to-end encrypted.*',
  'en línea|escribiendo|últ.? vez.*|última vez.*|leído|visto|entregado|editado|reenviado',
  'mensaje|escribe un mensaje|.*cifrados de extremo a extremo.*',
  'ऑनलाइन|मैसेज|संदेश|मैसेज लिखें|.*एंड-टू-एंड एन्क्रिप्टेड.*',
]);

const NAVIGATION_LABEL = buildLinePattern([
  'back|chats|messages|today|yesterday|atrás|mensajes|hoy|ayer|वापस|चैट|आज',
]);

/** The line under a group's name: its member list or member count. */
const GROUP_SUBTITLE = /,.*,|, (you|tu|आप)$|\d+ (members|people|miembros|personas|सदस्य)/u;

export function hasTrailingTime(line: string): boolean {
  return TRAILING_TIME.test(line);
}

export function removeTrailingTime(line: string): string {
  return line.replace(TRAILING_TIME, '').trim();
}

export function isChatLabel(line: string): boolean {
  return CHAT_LABEL.test(normalizeText(removeTrailingTime(line)));
}

export function isNavigationLabel(line: string): boolean {
  return NAVIGATION_LABEL.test(normalizeText(line));
}

export function isGroupSubtitle(line: string): boolean {
  return GROUP_SUBTITLE.test(normalizeText(line));
}
