import { suggestBreeds } from './breeds';

describe('suggestBreeds', () => {
  it('lists a first-word match before a later-word match', () => {
    expect(suggestBreeds('king')).toEqual([
      'King Charles Spaniel',
      'Cavalier King Charles Spaniel',
    ]);
  });

  it('ignores case, accents and surrounding spaces', () => {
    expect(suggestBreeds(' FRISE ')).toEqual(['Bichon Frisé']);
  });

  it('returns nothing once the text is a breed', () => {
    expect(suggestBreeds('Dachshund')).toEqual([]);
  });
});
