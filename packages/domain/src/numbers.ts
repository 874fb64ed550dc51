export function sum(values: readonly number[]): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

/** Null for an empty list, which has no mean. */
export function mean(values: readonly number[]): number | null {
  return values.length === 0 ? null : sum(values) / values.length;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

const DIGIT = /\p{Nd}/u;

/** Unicode lists every script's digits in a row from 0 to 9, and some of those rows adjoin. */
function digitValue(codePoint: number): number {
  let rowStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(rowStart - 1))) rowStart -= 1;
  return (codePoint - rowStart) % 10;
}

/** Writes the digits of any script as 0 to 9, so that "١٢" becomes "12". */
export function withAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, digit => String(digitValue(digit.codePointAt(0) ?? 0)));
}

/** Reads a number as people type it: "12.5", "12,5", " 12 " or "١٢٫٥". Null for anything else. */
export function parseDecimal(text: string): number | null {
  const plain = withAsciiDigits(text)
    .trim()
    .replace(/[,٫،，．]/, '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}
