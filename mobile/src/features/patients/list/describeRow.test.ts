import { formatBreedLine } from './describeRow';

describe('formatBreedLine', () => {
  it.each([
    ['Labrador Retriever', 34, 'Labrador Retriever · 9 y · Patel'],
    ['Cavalier King Charles Spaniel', 34, 'Cavalier King… · 9 y · Patel'],
    ['Cavalier King Charles Spaniel', 10, 'Cavalier… · 9 y · Patel'],
    ['Dachshund', 10, 'Dachshund · 9 y · Patel'],
    ['', 34, '9 y · Patel'],
  ])('fits %j into %i characters as %j', (breed, maxLength, expectedLine) => {
    expect(formatBreedLine(breed, '9 y · Patel', maxLength)).toBe(expectedLine);
  });
});
