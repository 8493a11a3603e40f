import { createWeightTextSchema, formatWeight, formatWeightValue, parseWeightKg } from './weight';

describe('parseWeightKg', () => {
  it.each([
    ['9,5', 'kg', 9.5],
    [' 9.5 ', 'kg', 9.5],
    ['９．５', 'kg', 9.5],
    ['28', 'lb', 12.70058636],
    ['28 lb', 'kg', 12.70058636],
    ['28LBS.', 'kg', 12.70058636],
    ['9,5kg', 'lb', 9.5],
    ['5 lb 4 oz', 'kg', 2.38135994],
    ['850 g', 'lb', 0.85],
  ])('reads "%s" with the default unit %s', (text, unit, expectedKg) => {
    expect(parseWeightKg(text, unit)).toBeCloseTo(expectedKg, 7);
  });

  it.each(['', 'heavy', '-3', '9.5.1', '1e1', '9 5', '2 stone'])(
    'returns null for "%s"',
    (text) => {
      expect(parseWeightKg(text, 'kg')).toBeNull();
    },
  );
});

describe('formatWeight', () => {
  it.each(['kg', 'lb'])('returns every weight typed in %s as typed', (unit) => {
    const typedTexts = Array.from({ length: 22_000 }, (_, index) => String((index + 1) / 100));

    const texts = typedTexts.map((text) => formatWeightValue(parseWeightKg(text, unit), unit));

    expect(texts).toEqual(typedTexts);
  });

  it.each([
    [9, 'lb', '19.8 lb'],
    [12.70058636, 'kg', '12.7 kg'],
    [0.680388555, 'kg', '0.68 kg'],
  ])('rounds %d kg when it is converted to %s', (weightKg, unit, expectedText) => {
    expect(formatWeight(weightKg, unit)).toBe(expectedText);
  });
});

describe('createWeightTextSchema', () => {
  it.each([
    ['kg', '101', 'Enter a weight from 0.5 to 100 kg'],
    ['kg', '', 'Enter a weight from 0.5 to 100 kg'],
    ['lb', '1', 'Enter a weight from 1.2 to 220 lb'],
    ['lb', '221', 'Enter a weight from 1.2 to 220 lb'],
  ])('states the limits in %s for "%s"', (unit, text, expectedMessage) => {
    const { error } = createWeightTextSchema(unit).safeParse(text);

    expect(error.issues[0].message).toBe(expectedMessage);
  });

  it.each(['1.2', '220'])('accepts the stated limit of %s lb', (text) => {
    expect(createWeightTextSchema('lb').safeParse(text).success).toBe(true);
  });

  it('keeps the stored weight when its rounded text is unchanged', () => {
    expect(createWeightTextSchema('lb', 20).parse('44.1')).toBe(20);
  });
});
