import { getPatientAssessment } from '../assessment';
import { BYTE_ORDER_MARK, EXPORT_TABLES, formatCsvRows } from '../export';
import { createPatientFixture, createVisitFixture } from '../testing';
import { planImport } from './planImport';
import { readTable } from './readTable';

const TODAY = '2027-01-08';
const rex = createPatientFixture({ practiceId: '0517', notes: 'Shy' });

function planText(text, { patients = [], answers = {}, storedDogs, matches } = {}) {
  const table = readTable(Buffer.from(text));
  return planImport({
    table,
    matches: matches ?? table.suggestedMatches,
    answers: {
      species: table.headingRow.cells.includes('Species') ? undefined : 'dogs',
      ...answers,
    },
    storedDogs:
      storedDogs ?? patients.map((patient) => ({ patient, lastWeightKg: patient.weightKg })),
    today: TODAY,
  });
}

/** Plans one row that holds a valid name and weight unless cells replaces them. */
function planRow(cells, options) {
  const row = { Name: 'Bo', Weight: '9 kg', ...cells };
  return planText(`${Object.keys(row).join(';')}\n${Object.values(row).join(';')}`, options);
}

function storeAdditions({ plan }) {
  return plan.additions.map((fields, index) =>
    createPatientFixture({ ...fields, id: `patient-${index}` }),
  );
}

describe('a new dog', () => {
  it.each([
    [{ Weight: '9,5 kg' }, { weightKg: 9.5 }],
    [{ Weight: '28 lb' }, { weightKg: expect.closeTo(12.7, 2) }],
    [{ Weight: '28', Units: 'lbs' }, { weightKg: expect.closeTo(12.7, 2) }],
    [{ Weight: '9,5E+00', Units: 'kg' }, { weightKg: 9.5 }],
    [{ Name: 'Bo\0\0' }, { name: 'Bo' }],
    [{ Sex: 'MN' }, { sex: 'm', neutered: true }],
    [{ Sex: 'Female Spayed' }, { sex: 'f', neutered: true }],
    [{ Sex: 'Male (not neutered)' }, { sex: 'm', neutered: false }],
    [
      { Sex: 'F', Neutered: 'Y' },
      { sex: 'f', neutered: true },
    ],
    [{ Species: 'CANINE', Breed: 'N/A' }, { breed: '' }],
    [{ Species: 'Ｄｏｇ', ID: '517.0' }, { practiceId: '517' }],
    [{ Age: '2 years 6 months' }, { estAgeYears: 2.5, ageEstimatedOn: TODAY }],
    [{ 'Age (months)': '6' }, { estAgeYears: 0.5 }],
    [{ 'Age (mo)': '6' }, { estAgeYears: 0.5 }],
    [{ Age: '6', 'Age unit': 'Months' }, { estAgeYears: 0.5 }],
    [{ AgeMonths: '3', AgeYears: '9' }, { estAgeYears: 9 }],
    [{ Age: '2y 6m 4d' }, { estAgeYears: expect.closeTo(2.51, 2) }],
    [{ Age: '~8 years old' }, { estAgeYears: 8 }],
    [{ Sex: 'Dog (neutered)' }, { sex: 'm', neutered: true }],
    [{ DOB: '0000-00-00' }, { birthDate: null }],
    [{ DOB: '1/1/1900 12:00:00 AM' }, { birthDate: null }],
    [{ Deceased: '3/14/2025' }, { archive: { date: '2025-03-14', reason: 'died' } }],
    [{ 'Date of death': '3/14/2025' }, { archive: { date: '2025-03-14', reason: 'died' } }],
    [
      { ID: '="0517"', Notes: "'=1+1" },
      { practiceId: '0517', notes: '=1+1' },
    ],
  ])('reads %j', (cells, expectedFields) => {
    expect(planRow(cells).plan.additions).toMatchObject([expectedFields]);
  });

  it.each([
    '2017-03-14',
    '2017/3/14',
    '14/03/2017',
    '3/14/2017',
    '14.3.2017',
    '3/14/17',
    '14-Mar-17',
    'March 14th, 2017',
    'Tue 14 March 2017',
    '3/14/2017 12:00:00 AM',
    '2017-03-14T00:00:00',
    '20170314',
    '42808',
  ])('reads the birth date %s', (DOB) => {
    expect(planRow({ DOB }).plan.additions).toMatchObject([{ birthDate: '2017-03-14' }]);
  });

  it.each([
    [{ Status: 'Boarding' }, 'Status “Boarding” was not understood'],
    [{ Status: 'Y' }, 'Status “Y” was not understood'],
    [{ Deceased: 'Maybe' }, 'Deceased “Maybe” was not understood'],
    [{ Age: '2 years 6' }, 'Age “2 years 6” was not understood'],
    [{ Age: 'Old' }, 'Age “Old” was not understood'],
    [{ Species: '' }, 'No species'],
    [{ Name: '\u3164' }, 'No name'],
    [{ Name: 'x'.repeat(41) }, `Name “${'x'.repeat(24)}…” is too long`],
    [{ ID: '9.85E+14' }, 'A spreadsheet rounded the ID to “9.85E+14”'],
    [{ Weight: '0' }, 'No weight. Add it to the file, or add this dog at its next visit'],
    [{ Weight: '900 kg' }, 'Weight “900 kg” is outside 0.5 to 100 kg'],
    [{ Sex: 'Male spayed' }, 'Sex “Male spayed” was not understood'],
    [{ DOB: '2030-01-01' }, 'Date of birth “2030-01-01” is not a possible date'],
    [{ DOB: '31/02/2020' }, 'Date of birth “31/02/2020” is not a possible date'],
    [{ Weight: '9 kg;5' }, 'Has more cells than there are headings'],
  ])('skips %j', (cells, reason) => {
    expect(planRow(cells).plan).toMatchObject({
      additions: [],
      skippedRows: [{ rowNumber: 2, reason }],
    });
  });

  it.each(['Feline', 'Prairie dog', 'Cane toad'])(
    'lists a %s apart from skipped dogs',
    (Species) => {
      expect(planRow({ Species }).plan).toMatchObject({
        additions: [],
        skippedRows: [],
        otherSpeciesRows: [{ rowNumber: 2, reason: `Species “${Species}” is not a dog` }],
      });
    },
  );

  it.each([
    [{ Deceased: 'Y' }, 'died'],
    [{ 'Is deceased': '-1' }, 'died'],
    [{ 'Patient status': 'Euthanised' }, 'died'],
    [{ Status: 'Inactive (deceased)' }, 'died'],
    [{ Active: 'No', Dead: 'TRUE' }, 'died'],
    [{ Status: 'Moved away' }, 'moved_away'],
    [{ Status: 'Inactive' }, 'other'],
    [{ Inactive: 'x' }, 'other'],
    [{ IsActive: '0' }, 'other'],
    [{ Active: 'Inactive' }, 'other'],
  ])('is archived today for %j', (cells, reason) => {
    expect(planRow(cells).plan.additions).toMatchObject([{ archive: { date: TODAY, reason } }]);
  });

  it.each([
    { Deceased: 'N' },
    { Deceased: '0000-00-00' },
    { Active: 'Yes' },
    { Active: '' },
    { Inactive: 'false' },
    { Status: 'Active' },
    { 'Client status': 'Inactive' },
    { Status: 'Active', 'Inactive since': '2020-03-14' },
  ])('is not archived for %j', (cells) => {
    expect(planRow(cells).plan.additions).toMatchObject([{ archive: null }]);
  });

  it.each([
    [{ Deceased: 'No' }, 'Date of death “01/01/00”, but it is not marked deceased'],
    [{ DOB: '2017-03-14' }, 'Date of death “01/01/00” is before the date of birth'],
  ])('is skipped when %j contradicts its date of death', (cells, reason) => {
    const options = { answers: { dateOrder: 'dmy' } };

    const { plan } = planRow({ ...cells, 'Date of death': '01/01/00' }, options);

    expect(plan).toMatchObject({ additions: [], skippedRows: [{ reason }] });
  });

  it.each([
    ['I', true],
    ['Y', false],
  ])('reads Neutered N, in a column that also has %s, as %s', (otherText, neutered) => {
    const { plan } = planText(`Name,Weight kg,Neutered\nBo,9,N\nAl,8,${otherText}`);

    expect(plan.additions[0]).toMatchObject({ neutered });
  });

  it('skips a row that an unquoted comma shifts into a blank last column', () => {
    const { plan } = planText('Name,Weight kg,Notes\nBo,9,5,\nAl,8,');

    expect(plan.skippedRows).toMatchObject([{ name: 'Bo' }]);
  });

  it('accepts a delimiter at the end of every row', () => {
    expect(planText('Name,Weight kg\nBo,9,\nAl,8,').plan.additions).toHaveLength(2);
  });

  it('skips a second row with the same ID', () => {
    const { plan } = planText('ID,Name,Weight kg\n1,Bo,9\n1,Al,8');

    expect(plan.skippedRows).toEqual([
      { rowNumber: 3, name: 'Al', reason: 'Has the same ID as row 2' },
    ]);
  });
});

describe('an ambiguous file', () => {
  it.each([
    ['Which unit are the weights in?', { Weight: '28' }],
    ['How are the dates written?', { DOB: '03/04/2020' }],
    ['How are the dates written?', { 'Archived on': '03/04/2020' }],
    ['Has a dog been renamed?', { ID: '0517' }],
    [
      'Are dogs with the same name and owner the same dog?',
      { Name: 'Rex', Owner: 'Patel', Weight: '30 kg' },
    ],
  ])('raises the question "%s"', (expectedTitle, cells) => {
    expect(planRow(cells, { patients: [rex] }).question.title).toBe(expectedTitle);
  });

  it('asks for the unit when the heading names two', () => {
    const { question } = planRow({ 'Weight (kg/lb)': '28' }, { matches: { name: 0, weight: 2 } });

    expect(question.title).toBe('Which unit are the weights in?');
  });

  it('asks before adding a patient from a file with no species column', () => {
    const { question } = planRow({}, { answers: { species: undefined } });

    expect(question.title).toBe('Is every patient in this file a dog?');
  });

  it('only updates from a file of mixed species with no species column', () => {
    const options = { patients: [rex], answers: { species: 'mixed' } };

    expect(planText('ID,Name,Weight kg\n0517,Rex,10\n2,Tom,4', options).plan).toMatchObject({
      additions: [],
      updates: [{ changes: { weightKg: 10 } }],
      skippedRows: [{ name: 'Tom', reason: 'No species' }],
    });
  });

  it('asks for the unit of an age under a heading that it does not know', () => {
    const { question } = planRow({ 'Alter (Monate)': '6' }, { matches: { name: 0, age: 2 } });

    expect(question.title).toBe('Which unit are the ages in?');
  });

  it('follows the answered age unit', () => {
    const options = { matches: { name: 0, weight: 1, age: 2 }, answers: { ageUnit: 'months' } };

    expect(planRow({ Alter: '6' }, options).plan.additions).toMatchObject([{ estAgeYears: 0.5 }]);
  });

  it('follows the answered date order', () => {
    const { plan } = planRow({ DOB: '03/04/2020' }, { answers: { dateOrder: 'mdy' } });

    expect(plan.additions[0].birthDate).toBe('2020-03-04');
  });

  it('takes the date order from another row', () => {
    const { plan } = planText('Name,Weight kg,DOB\nBo,9,03/04/2020\nAl,8,25/04/2020');

    expect(plan.additions[0].birthDate).toBe('2020-04-03');
  });

  it('asks when rows have different date orders', () => {
    const { question } = planText('Name,Weight kg,DOB\nBo,9,04/25/2020\nAl,8,25/04/2020');

    expect(question.title).toBe('How are the dates written?');
  });

  it('imports the first row of a file without headings once that is answered', () => {
    const options = { matches: { name: 0, weight: 1 }, answers: { firstRow: 'patient' } };

    expect(planText('Bo,9 kg\nAl,8 kg', options).plan.additions).toHaveLength(2);
  });
});

describe('a stored dog', () => {
  const getChanges = (cells) =>
    planRow({ ID: '0517', Name: 'Rex', ...cells }, { patients: [rex] }).plan.updates.map(
      ({ changes }) => changes,
    );

  it('is updated by practice ID, and a blank cell clears nothing', () => {
    expect(getChanges({ Weight: '10 kg', Breed: '', Sex: 'Unknown', DOB: '', Owner: '-' })).toEqual(
      [{ weightKg: 10 }],
    );
  });

  it('is found by an ID whose leading zero a spreadsheet dropped, and keeps the zero', () => {
    expect(getChanges({ ID: '517', Owner: 'Lee', DOB: rex.birthDate })).toEqual([
      { ownerLabel: 'Lee' },
    ]);
  });

  it.each([{ Owner: 'Lee' }, { DOB: '2021-05-20' }])(
    'is another dog than a namesake with ID 517 and %j',
    (cells) => {
      const { plan } = planRow({ ID: '517', Name: 'Rex', ...cells }, { patients: [rex] });

      expect(plan).toMatchObject({ additions: [{ practiceId: '517' }], updates: [] });
    },
  );

  it('is not archived by the row of its owner’s earlier dog of that name', () => {
    const text = 'ID,Name,Owner,Weight kg,Status\n1,Rex,Patel,30,Deceased\n2,Rex,Patel,9,Active';
    const options = { patients: [{ ...rex, practiceId: '' }], answers: { sameName: 'same' } };

    const { plan } = planText(text, options);

    expect(plan.updates.map(({ changes }) => changes)).toEqual([{ practiceId: '2' }]);
    expect(plan.additions).toMatchObject([{ practiceId: '1', archive: { reason: 'died' } }]);
  });

  it('regains a leading zero that an earlier file lacked', () => {
    expect(getChanges({ ID: '00517' })).toEqual([{ practiceId: '00517' }]);
  });

  it('is another dog than 517 when the file also lists 0517', () => {
    const { plan } = planText('ID,Name,Weight kg\n517,Bo,5\n0517,Rex,10', { patients: [rex] });

    expect(plan).toMatchObject({ additions: [{ name: 'Bo' }], updates: [{ patient: rex }] });
  });

  it('is archived once the file marks it deceased', () => {
    expect(getChanges({ Deceased: 'Yes' })).toEqual([{ archive: { date: TODAY, reason: 'died' } }]);
  });

  it('that was inactive is marked as died', () => {
    const patients = [{ ...rex, archive: { reason: 'other', date: '2026-01-01' } }];

    const { plan } = planRow({ ID: '0517', Name: 'Rex', Status: 'Deceased' }, { patients });

    expect(plan.updates).toMatchObject([{ changes: { archive: { reason: 'died' } } }]);
  });

  it('keeps its birth date when the row has only an age', () => {
    expect(getChanges({ Age: '3' })).toEqual([]);
  });

  it('keeps notes that were saved after the preview', () => {
    const [{ edit }] = planRow({ ID: '0517', Name: 'Rex', Notes: 'Bites' }, { patients: [rex] })
      .plan.updates;

    expect(edit({ ...rex, notes: 'Allergic' }).notes).toBe('Allergic\nBites');
  });

  it('is not updated by a namesake with another ID', () => {
    const { plan } = planRow({ ID: '99', Name: 'Rex', Owner: 'Patel' }, { patients: [rex] });

    expect(plan).toMatchObject({ additions: [{ practiceId: '99' }], updates: [] });
  });

  it('is not duplicated by importing the same file again, with or without an ID', () => {
    const text =
      'ID,Name,Owner,Weight lb,Age\n1,Bella,Smith,20,3\n,Bella,Smith,30,\n,Bella,Smith,40,';

    const { plan } = planText(text, { patients: storeAdditions(planText(text)) });

    expect(plan).toMatchObject({ additions: [], updates: [], unchangedCount: 3, skippedRows: [] });
  });
});

describe('the clinic export’s patients.csv', () => {
  const patients = [
    { name: '=Rex', ownerLabel: '@Patel', notes: '- one, "two"\r\n+ three', practiceId: '-1' },
    {
      name: 'Bella',
      birthDate: null,
      estAgeYears: 0.15,
      ageEstimatedOn: '2026-03-01',
      sex: 'unknown',
    },
    {
      name: 'Bella',
      practiceId: '7',
      weightKg: 12.70058636,
      archive: { reason: 'died', date: '2026-12-01' },
    },
    { name: 'Zoë', practiceId: '7', breed: '', birthDate: null, ownerLabel: '', neutered: false },
  ].map((fields, index) => createPatientFixture({ ...fields, id: `dog-${index}` }));
  const visits = [
    createVisitFixture({ date: '2026-12-01T10:00:00.000Z', weightKg: 11, isWeightMeasured: true }),
  ];
  const dogs = patients.map((patient, index) => {
    const assessment = getPatientAssessment(patient, index === 0 ? visits : [], TODAY);
    return {
      patient,
      assessment,
      lastWeightKg: assessment.lastWeighing.weightKg,
      now: new Date(TODAY),
    };
  });
  const { header, listRows } = EXPORT_TABLES.find(({ fileName }) => fileName === 'patients.csv');
  const text = BYTE_ORDER_MARK + formatCsvRows([header, ...dogs.flatMap(listRows)]);
  const unchangedPlan = {
    additions: [],
    updates: [],
    unchangedCount: 4,
    skippedRows: [],
    otherSpeciesRows: [],
  };

  it('changes nothing in its own clinic', () => {
    expect(planText(text, { storedDogs: dogs }).plan).toEqual(unchangedPlan);
  });

  it('recreates the dogs in another clinic', () => {
    expect(planText(text).plan.additions).toMatchObject([
      {
        name: '=Rex',
        ownerLabel: '@Patel',
        notes: '- one, "two"\n+ three',
        practiceId: '-1',
        weightKg: 11,
      },
      { birthDate: null, estAgeYears: 1.01, sex: 'unknown' },
      { weightKg: 12.70058636, archive: patients[2].archive },
      { name: 'Zoë', practiceId: '7', neutered: false },
    ]);
  });

  it.each(['0517', '985112345678901', '12E3', '3-12'])(
    'keeps the ID %s from a spreadsheet’s conversion, and imports it whole',
    (practiceId) => {
      const rows = listRows({ ...dogs[1], patient: { ...patients[1], practiceId } });
      const csvText = formatCsvRows([header, ...rows]);

      expect(csvText).toContain(`"'${practiceId}"`);
      expect(planText(csvText).plan.additions).toMatchObject([{ practiceId }]);
    },
  );

  it('changes nothing when that clinic imports it again', () => {
    expect(planText(text, { patients: storeAdditions(planText(text)) }).plan).toEqual(
      unchangedPlan,
    );
  });
});
