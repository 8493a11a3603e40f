const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose, and the apostrophes that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};

/** Returns text in lower case, without accents, and with single spaces between words. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/[^ -~]/g, (character) => REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns normalized text without apostrophes, hyphens or periods, so that obrien finds O’Brien. */
export function createSearchKey(text: string): string {
  return normalizeSearchText(text).replace(/['.-]/g, '');
}

/** A hyphen or period also separates words, so that smith-jones finds Smith Jones. */
export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/'/g, '')
    .split(/[ .-]/)
    .filter((word) => word !== '');
}
