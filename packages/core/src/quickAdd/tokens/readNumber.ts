import {
  getAddedPortion,
  isSeparateNumber,
  readCount,
  skipConjunction,
  type NumberMatch,
} from './readCount';
import { getValue, hasTag, isNounLike, isNumberSuffix, type Token } from './token';

/** A count times a scale, such as "2 lakh". */
interface ScaledGroup {
  value: number;
  scale: number;
}

const MAX_GROUP_COUNT = 8;
/** Smaller digits after a scale start a new number: "2 hazar 500", but "2 hazar 10 tarikh". */
const MIN_TRAILING_DIGITS_VALUE = 50;

/** "1.5m" is a million and a half, but "5m rope" is a length. */
function getScale(tokens: readonly Token[], index: number): number | undefined {
  const isMeasure =
    hasTag(tokens[index], 'measure') &&
    (isNounLike(tokens[index + 1]) || !isNumberSuffix(tokens, index));
  return isMeasure ? undefined : getValue(tokens[index], 'scale');
}

function sumGroups(groups: readonly ScaledGroup[]): number {
  return groups.reduce((total, { value }) => total + value, 0);
}

/** A scale also multiplies the smaller groups before it: "two hundred fifty thousand". */
function appendGroup(
  groups: readonly ScaledGroup[],
  count: number | null,
  scale: number,
): ScaledGroup[] {
  const smallerTotal = sumGroups(groups.filter((group) => group.scale < scale));
  const multiplier = smallerTotal + (count ?? (smallerTotal === 0 ? 1 : 0));
  return [...groups.filter((group) => group.scale >= scale), { value: multiplier * scale, scale }];
}

function canEndNumber(tokens: readonly Token[], count: NumberMatch): boolean {
  const isSmallDigits =
    tokens[count.end - 1]?.type === 'digits' && count.value < MIN_TRAILING_DIGITS_VALUE;
  return !isSmallDigits && !isSeparateNumber(tokens, count.end - 1);
}

/** Reads "2k", "dos mil quinientos", "2 lakh 50 hazar" or "millón y medio". */
export function readNumber(tokens: readonly Token[], start: number): NumberMatch | null {
  let groups: ScaledGroup[] = [];
  let end = start;
  for (let groupIndex = 0; groupIndex < MAX_GROUP_COUNT; groupIndex++) {
    const countStart = groupIndex === 0 ? start : skipConjunction(tokens, end);
    const previousScale = groups.at(-1)?.scale ?? Infinity;
    // The previous group is the count in "a hundred grand" and "mil millones".
    const isCounted = (getScale(tokens, end) ?? 0) > previousScale;
    if (hasTag(tokens[countStart], 'needsCount') && !isCounted) break;
    const count = readCount(tokens, countStart);
    if (!count || count.value >= previousScale) break;

    const scale = getScale(tokens, count.end);
    if (scale === undefined) {
      if (groupIndex > 0 && !canEndNumber(tokens, count)) break;
      return { value: sumGroups(groups) + count.value, end: count.end };
    }
    groups = appendGroup(groups, count.end === countStart ? null : count.value, scale);
    end = count.end + 1;
    const portion = getAddedPortion(tokens, end);
    if (portion !== undefined) return { value: sumGroups(groups) + scale * portion, end: end + 2 };
  }
  return end > start ? { value: sumGroups(groups), end } : null;
}
