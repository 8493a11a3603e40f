const MAX_CHARACTER_COUNT = 14;

/** Shortens a name, so that the site or date after it still fits in a navigation bar. */
export function abbreviateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_CHARACTER_COUNT) return name;
  return `${characters
    .slice(0, MAX_CHARACTER_COUNT - 1)
    .join('')
    .trimEnd()}…`;
}
