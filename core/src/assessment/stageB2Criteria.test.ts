import { createTestEntryFixture } from '../testing';
import { getB2Criteria, getLviddn } from './stageB2Criteria';

function listStatuses(criteria) {
  return criteria.map(({ status }) => status);
}

describe('getLviddn', () => {
  it('gives 1.87 for 3.6 cm at 9.2 kg', () => {
    expect(getLviddn({ lviddCm: 3.6, weightKg: 9.2 })).toBe(1.87);
  });
});

describe('getB2Criteria', () => {
  it.each([
    [{}, 3, ['met', 'met', 'met', 'met']],
    [{ laAo: 1.6, lviddCm: 3.2, vhs: 10.5 }, 2, ['not_met', 'met', 'not_met', 'not_met']],
    [{ weightKg: null, vhs: null }, null, ['not_measured', 'met', 'not_measured', 'not_measured']],
  ])('for %j at grade %s gives %j', (fields, murmurGrade, expectedStatuses) => {
    expect(
      listStatuses(getB2Criteria(createTestEntryFixture(fields), murmurGrade).criteria),
    ).toEqual(expectedStatuses);
  });

  it.each([
    [{ laAo: null, lviddCm: null, vlas: 3 }, ['not_met', 'met']],
    [{ vlas: 3 }, []],
  ])('lets an X-ray stand in only without echocardiography: %j', (fields, expectedStatuses) => {
    expect(
      listStatuses(getB2Criteria(createTestEntryFixture(fields), 3).radiographicCriteria),
    ).toEqual(expectedStatuses);
  });
});
