import { signVisit } from '../assessment';
import { DISCLAIMER, IMAGING_NOTE, VALIDATION_NOTE } from '../clinical';
import { html } from '../html';
import {
  createDiagnosisFixture,
  createExamFixture,
  createMedicationFixture,
  createRecheckFixture,
  createRecordingFixture,
  createTestEntryFixture,
} from '../testing';
import {
  createContentFixture,
  createSourceFixture,
  extractText,
  renderReportBody,
} from '../testing/reports';
import { DRAFT_LABEL } from './layout/pageFrame';
import { getReportDigest, getReportTitle, renderReport } from './renderReport';
import { getReportContent } from './reportContent';

const ALL_SECTIONS = ['graph', 'loudness', 'nextSteps', 'breaths', 'trend', 'notes'];
const TEXT_IDS = ['owner-summary', 'owner-next-steps', 'colleague-summary'];
const EARLIER_VISIT = createExamFixture([['mitral', 2]], {
  id: 'visit-0',
  date: '2026-01-01T12:00:00.000Z',
});

function renderText(template, overrides, sections = ALL_SECTIONS) {
  return extractText(renderReportBody(createContentFixture(overrides), template, sections));
}

function createTexts(text, authorName = 'Dr Sam Ortiz') {
  const writtenAt = '2027-01-08T12:00:00.000Z';
  return TEXT_IDS.map((id) => ({
    id,
    text,
    authorId: 'vet-2',
    authorName,
    authorRole: 'vet',
    writtenAt,
  }));
}

function createRecordings(fields) {
  return [createRecordingFixture({ id: 'visit-1-0', ...fields })];
}

function fillTextFields(text) {
  return {
    patient: { name: text, breed: text, ownerLabel: text, practiceId: text },
    clinicName: text,
    settings: { phone: text, address: text, email: text },
    takes: [['mitral', 3, { modelVersion: text }]],
    entries: [
      createDiagnosisFixture({ diagnosis: 'other', stage: null, note: text, authorName: text }),
      createMedicationFixture({ name: text, dose: text, confirmedByName: text }),
      createRecheckFixture({ plan: text }),
      createTestEntryFixture({ note: text }),
    ],
    visit: { clinicianNotes: text, reportTexts: createTexts(text, text) },
  };
}

describe.each(['owner', 'colleague'])('renderReport, %s template', (template) => {
  it.each([DISCLAIMER, IMAGING_NOTE, DRAFT_LABEL, 'Riverside Veterinary Clinic'])(
    'repeats "%s" on every page',
    (expectedText) => {
      const content = createContentFixture({
        visit: { reportTexts: createTexts('Line\n'.repeat(100)) },
      });

      const pages = renderReportBody(content, template).split('<article').slice(1);

      expect(pages.length).toBeGreaterThan(2);
      expect(pages.every((page) => page.includes(expectedText))).toBe(true);
    },
  );

  it('keeps the caveats and flags with every section off and every text replaced', () => {
    const overrides = {
      takes: [['mitral', 0, { heartRateBpm: 200 }]],
      visit: { reportTexts: createTexts('All is well.') },
    };

    const text = renderText(template, overrides, []);

    expect(text).toMatch(/does not (rule out|exclude) heart disease/);
    expect(text).toMatch(/Fast (heartbeat|rate)\..*ECG/);
    expect(text).toContain(`${DISCLAIMER} ${IMAGING_NOTE}`);
  });

  it('names a simulated input with every section off', () => {
    const recordings = createRecordings({ inputName: 'Simulated stethoscope' });

    expect(renderText(template, { visit: { recordings } }, [])).toContain('Simulated stethoscope');
  });

  it('prints no imported file’s name', () => {
    const recordings = createRecordings({ inputName: 'bites-muzzle-first.wav' });

    expect(renderText(template, { visit: { recordings } })).not.toContain('bites');
  });

  it('credits edited text to its writer, and the review to a signer who has left', () => {
    const source = createSourceFixture({ visit: { reportTexts: createTexts('See me.') } });
    const signer = { id: 'vet-3', displayName: 'Dr Kim Roe' };
    const visit = signVisit(source.patient, source.visit, [], {
      signer,
      signedAt: '2027-01-09T12:00:00.000Z',
    });

    const text = extractText(renderReportBody(getReportContent({ ...source, visit }), template));

    expect(text).toContain('See me. Written by Dr Sam Ortiz, 8 Jan 2027');
    expect(text).toContain('Reviewed by Dr Kim Roe, 9 Jan 2027');
  });

  it('looks up the name for a review that has no signature', () => {
    const visit = {
      status: 'reviewed',
      reviewedBy: 'user-1',
      reviewedAt: '2027-01-09T12:00:00.000Z',
    };

    expect(renderText(template, { visit })).toContain('Reviewed by Dr Anna Lee, 9 Jan 2027');
  });

  it('prints the clinic’s details, unit and date order, and the practice ID', () => {
    const text = renderText(template, {
      patient: { practiceId: '10517' },
      visits: [EARLIER_VISIT],
      visit: { weightKg: 28 * 0.45359237 },
      settings: { weightUnit: 'lb', dateOrder: 'mdy' },
    });

    expect(text).toContain(
      '214 Cedar Creek Road, Fairview · (202) 555-0142 · hello@riverside.example',
    );
    expect(text).toContain('Patient ID 10517 January 8, 2027');
    expect(text).toContain('Weight, lb 19.8 28');
  });

  it.each(['a4', 'letter'])('sets the page size to %s', (paperSize) => {
    const content = createContentFixture({ settings: { paperSize } });

    expect(renderReport(content, { template, sections: [] }, {})).toContain(`size: ${paperSize};`);
  });

  it('lets no field add an element or an attribute', () => {
    const content = createContentFixture(fillTextFields('" onload="a"><script>'));

    expect(renderReport(content, { template, sections: ALL_SECTIONS }, {})).not.toMatch(
      /<script|onload="/,
    );
  });

  it.each(['<i>', `"O'Neil"`, '🐶', 'רקס', '../..', '$&{name}'])(
    'prints %s wherever it prints plain text',
    (text) => {
      const countOccurrences = (value) =>
        renderText(template, fillTextFields(value))
          .split('Page 1 of')[0]
          .split(String(html`${value}`)).length;

      expect(countOccurrences(text)).toBe(countOccurrences('Ziggy'));
    },
  );

  it('has no invalid number with empty peaks, no weighing and an ungraded visit', () => {
    const content = createContentFixture({
      visit: { recordings: createRecordings({ waveformPeaks: [] }), isWeightMeasured: false },
      visits: [{ ...EARLIER_VISIT, analyses: [], isWeightMeasured: false }],
    });

    expect(renderReportBody(content, template, ALL_SECTIONS)).not.toMatch(/NaN|Infinity|undefined/);
  });

  it('renders a visit without recordings', () => {
    expect(renderText(template, { takes: [] })).toContain('No grade');
  });
});

describe('renderReport sections', () => {
  it.each([
    ['owner', 'graph', 'What we heard'],
    ['owner', 'loudness', 'How loud it is'],
    ['owner', 'nextSteps', 'Next steps'],
    ['owner', 'breaths', 'Week of Mon Tue'],
    ['owner', 'trend', 'Weight, kg'],
    ['colleague', 'graph', 'Phonocardiograms'],
    ['colleague', 'trend', 'Weight, kg'],
    ['colleague', 'notes', 'Coughs at night'],
  ])('switches the %s report’s %s', (template, section, expectedText) => {
    const records = { visit: { clinicianNotes: 'Coughs at night' }, visits: [EARLIER_VISIT] };
    const otherSections = ALL_SECTIONS.filter((otherSection) => otherSection !== section);

    expect(renderText(template, records)).toContain(expectedText);
    expect(renderText(template, records, otherSections)).not.toContain(expectedText);
  });

  it('keeps clinician notes out of the Owner report', () => {
    expect(renderText('owner', { visit: { clinicianNotes: 'Bites' } })).not.toContain('Bites');
  });

  it('tells an owner when to call, and the number, with every section off', () => {
    expect(renderText('owner', {}, [])).toContain('blue gums is an emergency. (202) 555-0142');
  });

  it.each([
    [null, true],
    [0, false],
  ])('with overrideGrade %s, marks the murmur on stored peaks: %s', (overrideGrade, isMarked) => {
    const beats = [{ s1StartSec: 0.01, s1EndSec: 0.03, s2StartSec: 0.06, s2EndSec: 0.08 }];

    const text = renderText('owner', { takes: [['mitral', 3, { beats, overrideGrade }]] });

    expect(text.includes('shown here in amber')).toBe(isMarked);
  });
});

describe('Colleague report', () => {
  it('puts a question before the result', () => {
    const text = renderText('colleague', {
      visit: { reportTexts: createTexts('Repeat the echo?') },
    });

    expect(text).toMatch(/Question for a colleague Repeat the echo\?.*Levine grade/);
  });

  it('lists unreadable and unrecorded sites', () => {
    const takes = [['mitral', 'unreadable', { unreadableReason: 'too_noisy' }]];

    expect(renderText('colleague', { takes })).toContain(
      'Mitral Left, 5th ICS Unreadable Too much noise Pulmonic Left, 3rd ICS Not recorded',
    );
  });

  it('states the model version and the validation note with every section off', () => {
    expect(renderText('colleague', {}, [])).toContain(
      `Analysis model: m1 · Input: Room 2 stethoscope ${VALIDATION_NOTE}`,
    );
  });

  it('calls a finding that nobody entered "Not assessed"', () => {
    const text = renderText('colleague');

    expect(text).toContain('Thrill Not assessed Rhythm Not assessed Gallop Not assessed');
    expect(text).not.toContain('None');
  });

  it('shows each B2 criterion for the newest imaging, and lists a later blood test', () => {
    const noImaging = { laAo: null, lviddCm: null, vhs: null, weightKg: null };
    const entries = [
      createTestEntryFixture({ vhs: null }),
      createTestEntryFixture({
        ...noImaging,
        id: 'test-2',
        date: '2026-12-01',
        ntProBnpPmolL: 900,
      }),
    ];

    const text = renderText('colleague', { entries, visits: [EARLIER_VISIT] });

    expect(text).toContain('1 Dec 2026 · NT-proBNP 900 pmol/L');
    expect(text).toContain(
      'Murmur 2/6 B2 criterion ≥ 3/6 Not met LA:Ao 1.82 B2 criterion ≥ 1.6 Met LVIDDN 1.87 B2 criterion ≥ 1.7 Met VHS – B2 criterion &gt; 10.5 Not measured',
    );
  });

  it('marks a medicine that no vet has confirmed', () => {
    const entries = [createMedicationFixture({ confirmedBy: null })];

    expect(renderText('colleague', { entries })).toContain(
      'Pimobendan 2.5 mg twice daily; not confirmed by a vet',
    );
  });

  it('draws the beat intervals of the site whose rhythm is irregular', () => {
    const beats = [0, 0.4, 1].map((startSec) => ({
      s1StartSec: startSec,
      s1EndSec: startSec + 0.05,
      s2StartSec: startSec + 0.2,
      s2EndSec: startSec + 0.25,
    }));
    const takes = [
      ['mitral', 3, { beats, rhythm: 'regular' }],
      ['aortic', 0, { beats, rhythm: 'irregular' }],
    ];

    expect(renderText('colleague', { takes })).toMatch(
      /Aortic, whole recording.* Irregular 3 beats · 400 to 600 ms/,
    );
  });
});

describe('getReportTitle', () => {
  const getTitle = (patient) => getReportTitle(createContentFixture({ patient }), 'owner');

  it('holds the practice ID', () => {
    expect(getTitle({ name: 'Bella', practiceId: '10517' })).toBe(
      'Bella 10517 heart report 2027-01-08',
    );
  });

  it('differs for two dogs with one name and no practice ID', () => {
    expect(getTitle({ id: 'patient-1' })).not.toBe(getTitle({ id: 'patient-2' }));
  });
});

describe('getReportDigest', () => {
  const options = { template: 'owner', sections: ['graph', 'breaths'] };
  const getDigest = (overrides) => getReportDigest(createContentFixture(overrides), options);

  it.each([
    ['the grade', { takes: [['mitral', 4]] }],
    ['a medicine', { entries: [createMedicationFixture()] }],
    ['a text', { visit: { reportTexts: createTexts('See me.') } }],
    ['the clinic’s phone', { settings: { phone: '555' } }],
  ])('changes with %s', (_change, overrides) => {
    expect(getDigest(overrides)).not.toBe(getDigest());
  });

  it.each([
    ['the date', { today: '2027-02-20' }],
    ['playback gain', { visit: { recordings: createRecordings({ gain: 30 }) } }],
    ['notes that are not printed', { visit: { clinicianNotes: 'Bites' } }],
  ])('does not change with %s', (_change, overrides) => {
    expect(getDigest(overrides)).toBe(getDigest());
  });
});
