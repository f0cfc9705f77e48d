import { normalizeText, type ItemRecord } from '@iou/core';

export interface TitleRedaction {
  /** The title with a token such as `[[1]]` in place of each personal value. */
  title: string;
  /** Replaces the tokens in `text` with their values. */
  restoreValues: (text: string) => string;
}

const TOKEN_PATTERN = /\[\[(\d+)\]\]/g;

/** Text that looks like a token, an email address, a phone number, or else one word. */
const SEGMENT_PATTERN =
  /(\[\[\d+\]\]|\S+@\S+|\+?\p{Nd}[\p{Nd} ().-]{5,}\p{Nd})|[\p{L}\p{M}\p{N}]+/gu;

/** Arabic writes "and", "for" and "with" attached to a name. Also matches the empty string. */
const ATTACHED_PARTICLES = /^[وف]?[بل]?$/;

function isFormOfWord(segment: string, word: string): boolean {
  const key = normalizeText(segment);
  return key.endsWith(word) && ATTACHED_PARTICLES.test(key.slice(0, -word.length));
}

/** A title such as "Sam's rent" would otherwise pass the person's name or contact to the writer. */
export function redactTitle({ title, personName, contact }: ItemRecord): TitleRedaction {
  const personalWords =
    normalizeText(`${personName} ${contact ?? ''}`).match(SEGMENT_PATTERN) ?? [];
  const values: string[] = [];
  return {
    title: title.replace(SEGMENT_PATTERN, (segment, identifier: string | undefined) => {
      const isPersonal = personalWords.some((word) => isFormOfWord(segment, word));
      if (identifier === undefined && !isPersonal) return segment;
      values.push(segment);
      return `[[${values.length}]]`;
    }),
    restoreValues: (text) =>
      text.replace(TOKEN_PATTERN, (_token, position: string) => values[Number(position) - 1] ?? ''),
  };
}
