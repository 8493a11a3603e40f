import fc from 'fast-check';
import { mergeNotes } from './mergeNotes';

describe('mergeNotes', () => {
  it.each([
    ['a local edit', 'a', 'b', 'a', 'b'],
    ['a remote edit', 'a', 'a', 'b', 'b'],
    ['an uncontested deletion', 'a', '', 'a', ''],
    ['identical edits', 'b', 'a\nb\nc', 'a\nb\nc', 'a\nb\nc'],
    ['two additions', 'a', 'a\nb', 'a\nc', 'a\nc\nb'],
    ['additions at opposite ends', 'a', 'b\na', 'a\nc', 'a\nc\nb'],
    ['two rewrites', 'a', 'cough', 'No cough', 'No cough\ncough'],
    ['a local deletion and a remote edit', 'a', '', 'b', 'b'],
    ['a remote deletion and a local edit', 'a', 'a\nb', '', 'a\nb'],
    ['a repeated line', 'L\nclear', 'L\nclear\nR\nclear', 'L\nclear\nx', 'L\nclear\nx\nR\nclear'],
    ['texts without an ancestor', null, 'a', 'b', 'b\na'],
  ])('merges %s', (_description, base, local, remote, expected) => {
    expect(mergeNotes({ base, local, remote })).toBe(expected);
  });

  it('keeps every line that either side wrote', () => {
    const linesArbitrary = fc.array(fc.constantFrom('a', 'b', 'ab', 'c d', 'e'), { maxLength: 4 });
    const property = fc.property(
      linesArbitrary,
      linesArbitrary,
      linesArbitrary,
      (base, local, remote) => {
        const merged = mergeNotes({
          base: base.join('\n'),
          local: local.join('\n'),
          remote: remote.join('\n'),
        });

        const expectedLines = [...local, ...remote].filter((line) => !base.includes(line));
        expect(merged.split('\n')).toEqual(expect.arrayContaining(expectedLines));
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('mergeNotes without a base', () => {
  it('keeps a line that both sides have once', () => {
    const merged = mergeNotes({ base: null, local: 'Cough\nTired', remote: 'Cough\nPanting' });

    expect(merged).toBe('Cough\nPanting\nTired');
  });
});
