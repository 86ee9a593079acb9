/** Lower-case words, with accents and apostrophes removed. */
export function foldWords(text: string): string[] {
  const lower = text.toLowerCase();
  const plain = /[^ -~]/.test(lower)
    ? lower.normalize('NFD').replace(/[\u0300-\u036f’]/g, '')
    : lower;
  return plain.replace(/'/g, '').match(/[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g) ?? [];
}

/** Shorter words have too many neighbours for a wrong letter to be forgiven. */
export const LEAST_LOOSE_LENGTH = 4;

/** Whether one letter changed, added, dropped or swapped turns `typed` into `word`, or into its start. */
export function oneLetterOff(typed: string, word: string, asPrefix = false): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const restMatches = (typedAt: number, wordAt: number) =>
    (asPrefix || typed.length - typedAt === word.length - wordAt) &&
    word.startsWith(typed.slice(typedAt), wordAt);
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return (
    restMatches(at + 1, at + 1) ||
    restMatches(at + 1, at) ||
    restMatches(at, at + 1) ||
    (swapped && restMatches(at + 2, at + 2))
  );
}
