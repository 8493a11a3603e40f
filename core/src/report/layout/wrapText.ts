export interface TextBox {
  widthPx: number;
  fontSizePx: number;
  isBold?: boolean;
}

export interface TextLine {
  text: string;
  /** The direction of the paragraph that the line belongs to. */
  direction: 'ltr' | 'rtl';
}

/** Upper bounds of the advance widths in Inter and Arial at regular weight. */
const WIDTH_CLASSES: [characters: string, widthEm: number][] = [
  [" ijlI!,.:;'’·", 0.3],
  ['ftr()[]/', 0.38],
  ['acekhnsuvxyz-"?', 0.59],
  ['bdgopq', 0.61],
  ['0123456789', 0.65],
  ['mw', 0.88],
  ['MW@%ÆæŒœЖМФШЩЫЮжшщю', 1.02],
];
const WIDTHS_EM = new Map(
  WIDTH_CLASSES.flatMap(([characters, widthEm]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);

/** Covers the remaining Latin, Greek, Cyrillic, Hebrew and Arabic characters. */
const ALPHABETIC_WIDTH_EM = 0.78;
const ALPHABETIC_END = '\u0700';
/** Covers ideographs and emoji. */
const FALLBACK_WIDTH_EM = 1.35;
const BOLD_WIDTH_FACTOR = 1.07;

const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08FF]/u;

/** Returns an upper bound, since the print engine and its font are unknown when HTML is built. */
export function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm +=
      WIDTHS_EM.get(character) ??
      (character < ALPHABETIC_END ? ALPHABETIC_WIDTH_EM : FALLBACK_WIDTH_EM);
  }
  return widthEm;
}

/** Greedily joins tokens with separator into runs of at most maxWidthEm. */
function packTokens(tokens: string[], separator: string, maxWidthEm: number): string[] {
  const separatorEm = estimateWidthEm(separator);
  const runs: string[] = [];
  let runEm = Infinity;
  for (const token of tokens) {
    const tokenEm = estimateWidthEm(token);
    runEm += separatorEm + tokenEm;
    if (runEm <= maxWidthEm) {
      runs[runs.length - 1] += separator + token;
    } else {
      runs.push(token);
      runEm = tokenEm;
    }
  }
  return runs;
}

function wrapParagraph(paragraph: string, maxWidthEm: number): TextLine[] {
  const direction = RIGHT_TO_LEFT_START.test(paragraph) ? 'rtl' : 'ltr';
  const words = paragraph
    .split(/\s+/)
    .flatMap((word) =>
      estimateWidthEm(word) > maxWidthEm ? packTokens([...word], '', maxWidthEm) : word,
    );
  return packTokens(words, ' ', maxWidthEm).map((text) => ({ text, direction }));
}

/** Breaks text into lines that fit box. Consecutive blank lines collapse into one. */
export function wrapText(text: string, { widthPx, fontSizePx, isBold }: TextBox): TextLine[] {
  const maxWidthEm = widthPx / fontSizePx / (isBold ? BOLD_WIDTH_FACTOR : 1);
  return text
    .trim()
    .split(/\r\n?|[\n\u2028\u2029]/)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph, index, paragraphs) => paragraph || paragraphs[index - 1])
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidthEm));
}

/** Returns the most lines that text occupies when the print engine wraps it in box. */
export function countLines(text: string, box: TextBox): number {
  return wrapText(text, box).length;
}
