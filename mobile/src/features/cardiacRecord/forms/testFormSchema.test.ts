import { createTestEntryFixture } from '@thrum/core/testing';
import { createTestFormSchema, getTestFormValues } from './testFormSchema';

const TODAY = '2027-01-08';

function parseForm(typedValues, { entry = null, weightUnit = 'kg' } = {}) {
  const context = { entry, weightUnit, today: TODAY };
  return createTestFormSchema(context).safeParse({
    ...getTestFormValues(context, TODAY),
    ...typedValues,
  });
}

describe('createTestFormSchema', () => {
  it.each([
    [{ laAo: ' 1,82 ' }, { laAo: 1.82 }],
    [{ lviddCm: '3.6' }, { lviddCm: 3.6 }],
    [{ lviddCm: '36,3', lviddUnit: 'mm' }, { lviddCm: 3.63 }],
    [{ ntProBnpPmolL: '1,800' }, { ntProBnpPmolL: 1800 }],
    [{ note: 'ECG normal' }, { note: 'ECG normal', weightKg: null }],
  ])('reads %j', (typedValues, expectedValues) => {
    expect(parseForm(typedValues).data.test).toMatchObject(expectedValues);
  });

  it.each([
    [{ laAo: '18.2' }, 'Enter LA:Ao from 0.7 to 5'],
    [{ lviddCm: '36' }, 'Enter LVIDd from 0.8 to 9 cm, or tap cm to change the unit'],
    [
      { lviddCm: '3.6', lviddUnit: 'mm' },
      'Enter LVIDd from 8 to 90 mm, or tap mm to change the unit',
    ],
    [
      { lviddCm: '8.5', weightKg: '2' },
      'This LVIDd is implausible at this weight. Check both, and the unit.',
    ],
    [{ vhs: 'big' }, 'Enter VHS from 7 to 18'],
    [{ vhs: '11', date: '2027-01-09' }, 'The date can’t be in the future'],
    [{ vhs: '11', confirmsDiagnosis: true }, 'Choose the stage'],
    [{ vhs: '11', confirmsDiagnosis: true, diagnosis: 'other' }, 'Name the disease'],
    [{}, 'Enter at least one measurement, or a note'],
  ])('refuses %j', (typedValues, message) => {
    expect(parseForm(typedValues).error.issues).toMatchObject([{ message }]);
  });

  it('returns the stored values of an untouched entry in a clinic that uses pounds', () => {
    const entry = createTestEntryFixture();

    const { data } = parseForm({}, { entry, weightUnit: 'lb' });

    expect(entry).toMatchObject(data.test);
  });
});
