import fc from 'fast-check';
import { mergeNotes } from './mergeNotes';

const NAMES = { local: 'Sam', remote: 'Dr Lee' };

describe('mergeNotes', () => {
  it.each([
    ['a local edit', 'a', 'b', 'a', 'b'],
    ['a remote edit', 'a', 'a', 'b', 'b'],
    ['an uncontested deletion', 'a', '', 'a', ''],
    ['identical edits', 'b', 'a\nb\nc', 'a\nb\nc', 'a\nb\nc'],
    ['two additions', 'a', 'a\nb', 'a\nc', 'a\nc\nb'],
    ['two first lines', '', 'a', 'b', 'b\na'],
    ['additions at opposite ends', 'a', 'b\na', 'a\nc', 'b\na\nc'],
    ['a correction and an addition', 'a', 'a\nb', 'A', 'A\nb'],
    ['edits of adjacent lines', 'a\nb', 'a\nB', 'A\nb', 'A\nB'],
    ['a local deletion and a remote edit', 'a', '', 'b', 'b'],
    ['a remote deletion and a local addition', 'a', 'a\nb', '', 'b'],
    ['a repeated line', 'L\nclear', 'L\nclear\nR\nclear', 'L\nclear\nx', 'L\nclear\nx\nR\nclear'],
  ])('merges %s', (_description, base, localText, remoteText, expectedText) => {
    expect(mergeNotes({ base, local: localText, remote: remoteText }, NAMES)).toBe(expectedText);
  });

  it('marks a line that both sides rewrote, with the name of each author', () => {
    const versions = {
      base: 'Cough\nPimobendan 2.5 mg',
      local: 'Cough\nPimobendan 2.5 mg twice daily',
      remote: 'Cough\nPimobendan 5 mg',
    };

    expect(mergeNotes(versions, NAMES).split('\n')).toEqual([
      'Cough',
      '[Conflicting edits: keep the right version]',
      '[Dr Lee’s version]',
      'Pimobendan 5 mg',
      '[Sam’s version]',
      'Pimobendan 2.5 mg twice daily',
      '[End of conflict]',
    ]);
  });

  it('keeps every line that either side wrote', () => {
    const lines = fc.array(fc.constantFrom('a', 'b', 'ab', 'c d', 'e'), { maxLength: 4 });
    const property = fc.property(lines, lines, lines, (base, localText, remoteText) => {
      const versions = {
        base: base.join('\n'),
        local: localText.join('\n'),
        remote: remoteText.join('\n'),
      };

      const expectedLines = [...localText, ...remoteText].filter((line) => !base.includes(line));
      expect(mergeNotes(versions, NAMES).split('\n')).toEqual(
        expect.arrayContaining(expectedLines),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
