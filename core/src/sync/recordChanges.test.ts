import { isSameValue } from './recordChanges';

describe('isSameValue', () => {
  it.each([
    [
      { a: 1, b: [{ c: 2, d: 3 }] },
      { b: [{ d: 3, c: 2 }], a: 1 },
    ],
    [
      { a: 1, b: 2, c: undefined },
      { b: 2, a: 1 },
    ],
  ])('returns true for %j and %j, in either order', (first, second) => {
    expect([isSameValue(first, second), isSameValue(second, first)]).toEqual([true, true]);
  });

  it.each([
    [
      [1, 2],
      [2, 1],
    ],
    [[1], [1, 2]],
    [{ a: [] }, { a: {} }],
    [{ a: null }, {}],
    [{ a: null }, { a: {} }],
    [null, {}],
  ])('returns false for %j and %j, in either order', (first, second) => {
    expect([isSameValue(first, second), isSameValue(second, first)]).toEqual([false, false]);
  });
});
