import fc from 'fast-check';
import { estimateWidthEm, wrapText } from './wrapText';

const BOX = { widthPx: 100, fontSizePx: 10 };
const arbitraryText = fc
  .array(fc.oneof(fc.string({ unit: 'grapheme', maxLength: 30 }), fc.constantFrom(' ', '\n')))
  .map((parts) => parts.join(''));

function getLineTexts(text) {
  return wrapText(text, BOX).map((line) => line.text);
}

describe('wrapText', () => {
  it('keeps every character other than white space, in order', () => {
    const property = fc.property(arbitraryText, (text) => {
      expect(getLineTexts(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    });
    fc.assert(property, { seed: 1 });
  });

  it('returns no line wider than the box', () => {
    const property = fc.property(arbitraryText, (text) =>
      getLineTexts(text).every((line) => estimateWidthEm(line) < 10.001),
    );
    fc.assert(property, { seed: 1 });
  });

  it('breaks between words', () => {
    expect(getLineTexts('No cough and no fainting')).toEqual(['No cough and no', 'fainting']);
  });

  it('collapses consecutive blank lines', () => {
    expect(getLineTexts('One\r\n\r\n \n\nTwo\n\n')).toEqual(['One', '', 'Two']);
  });

  it('returns no line for blank text', () => {
    expect(getLineTexts(' \n')).toEqual([]);
  });

  it('keeps a right-to-left direction on a line that starts with a Latin word', () => {
    expect(wrapText('אוושה חזקה echocardiography', BOX)[1]).toEqual({
      text: 'echocardiography',
      direction: 'rtl',
    });
  });
});
