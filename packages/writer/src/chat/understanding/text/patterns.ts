/** Matches any of these patterns as whole words. */
export function anyOf(...patterns: string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`);
}

/** The same, for finding or replacing every match. */
export function everyOf(...patterns: string[]): RegExp {
  return new RegExp(anyOf(...patterns), 'g');
}

/** A list that is written with spaces or line breaks between its words. */
export function wordsIn(list: string): string[] {
  return list.split(/\s+/).filter(Boolean);
}
