import { formatInteger } from './quantities';
import { countCharacters } from './text';

/** Returns a user-facing message when `text` is longer than `maxLength` characters. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const characterCount = countCharacters(text);
  if (characterCount <= maxLength) {
    return undefined;
  }
  return `Too long: use up to ${formatInteger(maxLength)} characters. This has ${formatInteger(characterCount)}.`;
}

export function hasFieldErrors(fieldErrors: Record<string, string | undefined>): boolean {
  return Object.values(fieldErrors).some((message) => message !== undefined);
}
