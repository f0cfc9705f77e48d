import { hasAnyTag, hasTag, hasValue, type Token } from '../tokens/token';
import {
  DATE_PATTERNS,
  FUTURE_DURATION_PATTERNS,
  PAST_DURATION_PATTERNS,
  type DatePattern,
} from './datePatterns';
import type { DateSymbol } from './dateSymbol';
import { isNextToCurrency } from './numberSymbols';
import { parseNumericDate } from './numericDate';
import type { DateParts } from './resolveDate';

export interface DateMatch {
  parts: DateParts;
  start: number;
  end: number;
  /** A length of time, which counts from an adjacent date if there is one. */
  isDuration: boolean;
}

const MAX_FILLER_COUNT = 2;

/** A node of the prefix tree of all patterns, so that a token is tested once per first symbol. */
interface PatternNode {
  children: Map<DateSymbol, PatternNode>;
  type: 'date' | 'futureDuration' | 'pastDuration' | null;
}

function buildPatternTree(): PatternNode {
  const root: PatternNode = { children: new Map(), type: null };
  const addPatterns = (patterns: readonly DatePattern[], type: PatternNode['type']): void => {
    for (const pattern of patterns) {
      let node = root;
      for (const symbol of pattern) {
        const child = node.children.get(symbol) ?? { children: new Map(), type: null };
        node.children.set(symbol, child);
        node = child;
      }
      node.type = type;
    }
  };
  addPatterns(DATE_PATTERNS, 'date');
  addPatterns(FUTURE_DURATION_PATTERNS, 'futureDuration');
  addPatterns(PAST_DURATION_PATTERNS, 'pastDuration');
  return root;
}

/** Built on first use, to keep the import cheap. */
let patternTree: PatternNode | undefined;

/** Punctuation separates the parts of "Jan 15, 2028" and "16. Nov", but not of "owes 20, May 3". */
function isFiller(tokens: readonly Token[], index: number, parts: DateParts): boolean {
  const token = tokens[index];
  if (token?.key === ',') return parts.month !== undefined && parts.day !== undefined;
  if (token?.key === '.' || token?.key === '/') return (parts.day ?? parts.month) !== undefined;
  // "20 in March" and "20 on March 5" start with an amount.
  const isPreposition = hasAnyTag(token, ['beforeDay', 'beforeDuration']);
  const isAfterBareNumber = parts.day !== undefined && hasValue(tokens[index - 1], 'number');
  return hasTag(token, 'dateFiller') && !(isPreposition && isAfterBareNumber);
}

/** Returns the longest match that continues `partialMatch` from `node`. */
function extendMatch(
  tokens: readonly Token[],
  node: PatternNode,
  partialMatch: DateMatch,
): DateMatch | null {
  const { parts, start, end } = partialMatch;
  let longestMatch: DateMatch | null = null;
  if (node.type !== null) {
    const signedParts =
      node.type === 'pastDuration' ? { ...parts, count: -(parts.count ?? 1) } : parts;
    longestMatch = { parts: signedParts, start, end, isDuration: node.type !== 'date' };
  }

  for (let index = end; index <= end + MAX_FILLER_COUNT; index++) {
    for (const [matchSymbol, child] of node.children) {
      const symbolParts = matchSymbol(tokens, index);
      if (!symbolParts) continue;
      const match = extendMatch(tokens, child, {
        ...partialMatch,
        parts: { ...parts, ...symbolParts },
        end: index + 1,
      });
      if (match && match.end > (longestMatch?.end ?? 0)) longestMatch = match;
    }
    if (end === start || !isFiller(tokens, index, parts)) break;
  }
  return longestMatch;
}

/** Returns the longest date expression that starts at `tokens[start]`. */
export function matchDate(
  tokens: readonly Token[],
  start: number,
  region: string,
): DateMatch | null {
  const token = tokens[start];
  if (token?.type !== 'digitGroups' && !token?.term) return null;
  patternTree ??= buildPatternTree();
  const match = extendMatch(tokens, patternTree, {
    parts: {},
    start,
    end: start,
    isDuration: false,
  });
  if (match || token.type !== 'digitGroups') return match;

  // "3/4 inch", "2-3 thousand" and "5-10 dollars" are quantities.
  const nextToken = tokens[start + 1];
  const isQuantity =
    hasTag(nextToken, 'measure') || hasValue(nextToken, 'scale') || isNextToCurrency(tokens, start);
  const parts = isQuantity ? null : parseNumericDate(token.text, region);
  return parts && { parts, start, end: start + 1, isDuration: false };
}
