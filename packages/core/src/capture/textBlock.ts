/** A paragraph found in an image. Positions are multiples of the image's width. */
export interface TextBlock {
  lines: string[];
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const MIN_INDENT = 0.18;
const CENTER_TOLERANCE = 0.04;

/** Chat apps align the user's own messages to the right. */
export function isRightAligned({ left, right }: TextBlock): boolean {
  return left > MIN_INDENT && left > 1 - right;
}

/** Chat apps center date separators and notices. */
export function isCentered({ left, right }: TextBlock): boolean {
  return left > MIN_INDENT && Math.abs(left - (1 - right)) < CENTER_TOLERANCE;
}
