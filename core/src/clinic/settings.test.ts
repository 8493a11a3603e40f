import { formatDateInOrder, getLocaleDefaults } from './locale';
import { resolveSettings, storedSettingsSchema } from './settings';

const US_DEFAULTS = { weightUnit: 'lb', paperSize: 'letter', dateOrder: 'mdy' };

describe('getLocaleDefaults', () => {
  it.each([
    ['US', 'us', US_DEFAULTS],
    ['GB', 'uk', { weightUnit: 'kg', paperSize: 'a4', dateOrder: 'dmy' }],
    ['MX', 'metric', { weightUnit: 'kg', paperSize: 'letter', dateOrder: 'dmy' }],
    ['JP', 'metric', { weightUnit: 'kg', paperSize: 'a4', dateOrder: 'ymd' }],
    [null, null, { weightUnit: 'kg', paperSize: 'a4', dateOrder: 'dmy' }],
  ])('returns the defaults of region %s', (regionCode, measurementSystem, expectedDefaults) => {
    expect(getLocaleDefaults({ regionCode, measurementSystem })).toEqual(expectedDefaults);
  });
});

describe('formatDateInOrder', () => {
  it.each([
    ['dmy', '8 Jan 2027'],
    ['mdy', 'Jan 8, 2027'],
    ['ymd', '2027 Jan 8'],
  ])('formats in the order %s', (dateOrder, expectedText) => {
    expect(formatDateInOrder('2027-01-08', dateOrder)).toBe(expectedText);
  });
});

describe('resolveSettings', () => {
  it('keeps kg on an American phone for a clinic that never chose a unit', () => {
    expect(resolveSettings({}, US_DEFAULTS)).toMatchObject({
      weightUnit: 'kg',
      paperSize: 'letter',
    });
  });

  it('prefers the clinic’s settings to the locale', () => {
    const storedSettings = { weightUnit: 'lb', paperSize: 'a4' };

    expect(resolveSettings(storedSettings, US_DEFAULTS)).toMatchObject(storedSettings);
  });
});

describe('storedSettingsSchema', () => {
  it.each([{ email: '' }, { email: 'info@tierärzte.de' }, { phone: '+44 (0)20 7946 0000 x2' }])(
    'accepts %o',
    (settings) => {
      expect(storedSettingsSchema.parse(settings)).toEqual(settings);
    },
  );

  it.each([{ email: 'front desk' }, { phone: 'call us' }, { weightUnit: 'stone' }])(
    'refuses %o',
    (settings) => {
      expect(storedSettingsSchema.safeParse(settings).success).toBe(false);
    },
  );
});
