import { hasAnyTag, hasTag, hasValue, type Token } from '../tokens/token';
import {
  afterDay,
  afterDuration,
  agoAfter,
  agoBefore,
  bareDay,
  beforeDay,
  beforeDuration,
  count,
  day,
  dayOffset,
  dayWord,
  duration,
  holiday,
  month,
  numericOccurrence,
  occurrence,
  position,
  shift,
  unit,
  weekday,
  year,
  type DateSymbol,
} from './dateSymbols';
import { parseNumericDate } from './numericDate';
import type { DateParts } from './resolveDate';

export interface DateMatch {
  parts: DateParts;
  start: number;
  end: number;
  /** A length of time, which counts from an adjacent date if there is one. */
  isDuration: boolean;
}

type DatePattern = readonly DateSymbol[];

const MAX_FILLER_COUNT = 2;

function combinePatterns(
  firsts: readonly DatePattern[],
  seconds: readonly DatePattern[],
): DatePattern[] {
  return firsts.flatMap((first) => seconds.map((second) => [...first, ...second]));
}

function combineInBothOrders(
  firsts: readonly DatePattern[],
  seconds: readonly DatePattern[],
): DatePattern[] {
  return [...combinePatterns(firsts, seconds), ...combinePatterns(seconds, firsts)];
}

/** Adds a copy of each pattern with `prefix` in front. */
function allowPrefix(prefix: DateSymbol, patterns: readonly DatePattern[]): DatePattern[] {
  return [...patterns, ...combinePatterns([[prefix]], patterns)];
}

const MARKED_DAYS = [
  ...allowPrefix(beforeDay, [
    [day, afterDay],
    [day, afterDay, dayWord],
  ]),
  [beforeDay, bareDay],
];
const DAYS_IN_MONTHS = allowPrefix(
  beforeDay,
  combineInBothOrders([[day], [day, afterDay]], [[month]]),
);
const SHIFTED_UNITS = combineInBothOrders([[shift]], [[unit]]);
const NTH_WEEKDAYS = allowPrefix(beforeDay, [
  [occurrence, weekday],
  [numericOccurrence, afterDay, weekday],
  [weekday, occurrence],
]);
const MONTHS = [[month], [month, year], [unit], ...SHIFTED_UNITS];
const LENGTHS = [[count, unit], [duration]];

/** The patterns hold for every language, because each has both word orders. */
const DATE_PATTERNS: readonly DatePattern[] = [
  ...allowPrefix(weekday, [...DAYS_IN_MONTHS, ...combinePatterns(DAYS_IN_MONTHS, [[year]])]),
  ...allowPrefix(weekday, MARKED_DAYS),
  [year, month, day],
  ...SHIFTED_UNITS,
  ...combineInBothOrders([...MARKED_DAYS, [weekday]], SHIFTED_UNITS),
  ...combineInBothOrders([[position], ...NTH_WEEKDAYS], MONTHS),
  ...combineInBothOrders([[shift]], [[weekday]]),
  [weekday],
  [dayOffset],
  [holiday],
];
const FUTURE_DURATION_PATTERNS = [
  ...combinePatterns([[beforeDuration]], LENGTHS),
  ...combinePatterns(LENGTHS, [[afterDuration]]),
  [beforeDuration, count, unit, afterDuration],
];
const PAST_DURATION_PATTERNS = [
  ...combinePatterns([[agoBefore]], LENGTHS),
  ...combinePatterns(LENGTHS, [[agoAfter]]),
];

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

const PATTERN_TREE = buildPatternTree();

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
    for (const [symbol, child] of node.children) {
      const symbolParts = symbol(tokens, index);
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
  const match = extendMatch(tokens, PATTERN_TREE, {
    parts: {},
    start,
    end: start,
    isDuration: false,
  });
  if (match || token.type !== 'digitGroups') return match;

  const parts = hasTag(tokens[start + 1], 'measure') ? null : parseNumericDate(token.text, region);
  return parts && { parts, start, end: start + 1, isDuration: false };
}
