/** JSON.stringify escapes this control character, so JSON text never contains it. */
const REFERENCE_MARKER = String.fromCharCode(1);

/** The character code that refers to the first word. */
const FIRST_CODE = 32;

/** Higher codes would be UTF-16 surrogates, which SQLite cannot store unpaired. */
const MAX_WORD_COUNT = 0xd800 - FIRST_CODE;

/** Matches ids, keys and enum values. */
const WORD_PATTERN = /[\w-]{6,}/g;
const REFERENCE_OR_WORD_PATTERN = new RegExp(`${REFERENCE_MARKER}[^]|${WORD_PATTERN.source}`, 'g');

/** Replaces each repetition of a word with two characters that refer to its first occurrence. */
export function packWords(json: string): string {
  const referenceByWord = new Map<string, string>();
  return json.replace(WORD_PATTERN, (word) => {
    const reference = referenceByWord.get(word);
    if (reference === undefined && referenceByWord.size < MAX_WORD_COUNT) {
      const code = FIRST_CODE + referenceByWord.size;
      referenceByWord.set(word, REFERENCE_MARKER + String.fromCharCode(code));
    }
    return reference ?? word;
  });
}

export function unpackWords(text: string): string {
  const words: string[] = [];
  return text.replace(REFERENCE_OR_WORD_PATTERN, (match) => {
    if (match.startsWith(REFERENCE_MARKER)) return words[match.charCodeAt(1) - FIRST_CODE];
    words.push(match);
    return match;
  });
}
