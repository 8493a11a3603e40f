import { MAX_INPUT_NAME_LENGTH } from '@thrum/core/records';
import { listInputLabels } from '@thrum/core/summary';
import { createInputName, findSiteInName } from './importBatch';

describe('createInputName', () => {
  it('keeps an ordinary name', () => {
    expect(createInputName('Rex mitral.m4a')).toBe('Imported: Rex mitral.m4a');
  });

  it.each([
    ['no extension', 'Mrs Smith Bella'],
    ['a numeric ending', 'Bella 2027.01.08'],
    ['stray whitespace', ' Bella\n.mp3 '],
    ['excess length', `${'x'.repeat(500)}.flac`],
    ['excess length in emoji', `x${'🐶'.repeat(500)}.flac`],
  ])('returns a valid name that reports hide, given %s', (_name, fileName) => {
    const inputName = createInputName(fileName);

    expect(listInputLabels([{ inputName }])).toEqual(['Imported audio']);
    expect(inputName.length).toBeLessThanOrEqual(MAX_INPUT_NAME_LENGTH);
    expect(inputName.isWellFormed()).toBe(true);
  });
});

describe('findSiteInName', () => {
  it.each([
    ['Rex_AORTIC_2.wav', 'aortic'],
    ['rex.wav', null],
    ['mitral and aortic.wav', null],
  ])('reads %s as %s', (fileName, expectedSite) => {
    expect(findSiteInName(fileName)).toBe(expectedSite);
  });
});
