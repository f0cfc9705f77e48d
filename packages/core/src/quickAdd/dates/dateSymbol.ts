import { getValue, hasTag, type Token } from '../tokens/token';
import type { Tag, ValueType } from '../vocabulary';
import type { DateParts } from './resolveDate';

/** Returns what the token at `index` contributes to a date, or `null` if it does not match. */
export type DateSymbol = (tokens: readonly Token[], index: number) => DateParts | null;

export function createTagSymbol(tag: Tag, parts: DateParts = {}): DateSymbol {
  return (tokens, index) => (hasTag(tokens[index], tag) ? parts : null);
}

export function createValueSymbol(
  type: ValueType,
  toParts: (value: number) => DateParts | null,
): DateSymbol {
  return (tokens, index) => {
    const value = getValue(tokens[index], type);
    return value === undefined ? null : toParts(value);
  };
}

/** The first of `symbols` that matches gives the result. */
export function combineSymbols(...symbols: DateSymbol[]): DateSymbol {
  return (tokens, index) => {
    for (const matchSymbol of symbols) {
      const parts = matchSymbol(tokens, index);
      if (parts) return parts;
    }
    return null;
  };
}
