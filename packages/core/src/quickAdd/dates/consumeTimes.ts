import { consumeTokens, getValue, hasTag, type Token } from '../tokens/token';

const MAX_HOUR = 24;

/** Consumes "at 5", "5 pm" and "17:30", so that they are neither amounts nor part of the title. */
export function consumeTimes(tokens: readonly Token[]): void {
  tokens.forEach((token, index) => {
    const isClockTime = token.type === 'digitGroups' && token.text.includes(':');
    const isHour = (getValue(token, 'number') ?? Infinity) <= MAX_HOUR && token.field === null;
    if ((isClockTime || isHour) && hasTag(tokens[index + 1], 'afterTime')) {
      consumeTokens(tokens, { start: index, end: index + 2 }, 'date');
    } else if (isClockTime || (isHour && hasTag(tokens[index - 1], 'beforeTime'))) {
      token.field = 'date';
    } else if (hasTag(token, 'timeOfDay') && tokens[index - 1]?.field === 'date') {
      token.field = 'date';
    }
  });
}
