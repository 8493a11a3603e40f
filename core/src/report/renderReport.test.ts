import { DISCLAIMER, IMAGING_NOTE, VALIDATION_NOTE } from '../clinical';
import { html } from '../html';
import {
  createRecordingFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from '../testing';
import { createContentFixture } from '../testing/contentFixture';
import { DRAFT_LABEL } from './layout/pageFrame';
import { renderReport } from './renderReport';

const ALL_SECTIONS = ['graph', 'loudness', 'nextSteps', 'trend', 'notes'];
const REVIEW = { status: 'reviewed', reviewedBy: 'user-1', reviewedAt: '2027-01-09T12:00:00' };
const EARLIER_VISIT = createVisitFixture({ id: 'visit-0', date: '2026-01-01T12:00:00.000Z' });

function renderMarkup(template, { options, ...overrides } = {}) {
  const allOptions = { template, sections: ALL_SECTIONS, summary: '', ...options };
  return renderReport(createContentFixture(overrides), allOptions, {});
}

function renderText(template, overrides) {
  const body = renderMarkup(template, overrides).split('<body>')[1];
  return body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

function fillTextFields(text) {
  return {
    patient: { name: text, breed: text, ownerLabel: text },
    user: { displayName: text, clinicName: text },
    analysis: { modelVersion: text },
    visit: {
      ...REVIEW,
      clinicianNotes: text,
      recordings: [createRecordingFixture({ inputName: text })],
    },
    options: { summary: text },
  };
}

describe.each(['owner', 'colleague'])('renderReport, %s template', (template) => {
  it('keeps the disclaimer and the imaging note with every section off', () => {
    const text = renderText(template, { options: { sections: [] } });

    expect(text).toContain(`${DISCLAIMER} ${IMAGING_NOTE}`);
  });

  it.each([DISCLAIMER, IMAGING_NOTE, DRAFT_LABEL, 'Riverside Veterinary Clinic'])(
    'repeats "%s" on every page',
    (expectedText) => {
      const markup = renderMarkup(template, { options: { summary: 'Line\n'.repeat(100) } });

      const pages = markup.split('<article').slice(1);
      expect(pages.length).toBeGreaterThan(2);
      expect(pages.every((page) => page.includes(expectedText))).toBe(true);
    },
  );

  it('names a simulated input with every section off', () => {
    const recordings = [createRecordingFixture({ inputName: 'Simulated stethoscope' })];
    const text = renderText(template, { visit: { recordings }, options: { sections: [] } });

    expect(text).toContain('Simulated stethoscope');
  });

  it('marks an unreviewed visit as a draft', () => {
    expect(renderText(template)).toContain('Draft: not reviewed by a veterinarian');
  });

  it('names the reviewer and the review date', () => {
    expect(renderText(template, { visit: REVIEW })).toMatch(
      /Reviewed by Dr Anna Lee ?, 9 Jan 2027/,
    );
  });

  it('has no adjustment or confidence label on a plain result', () => {
    expect(renderText(template)).not.toMatch(/Clinician-adjusted|Low confidence/);
  });

  it.each([
    [{ overrideGrade: 4 }, /4 ?\/6 Loud(, mitral)? Clinician-adjusted/],
    [{ overrideStage: 'C' }, /stage C (ACVIM )?Clinician-adjusted/],
    [{ overrideStage: 'indeterminate' }, /stage (Not known|Indeterminate) Clinician-adjusted/i],
    [{ overrideEtiology: 'tricuspid_regurgitation' }, /tricuspid \w+ Clinician-adjusted/i],
    [{ confidence: 0.59 }, /Low confidence/],
  ])('labels %o', (analysis, expectedPattern) => {
    expect(renderText(template, { analysis })).toMatch(expectedPattern);
  });

  it('labels a stage that comes from a softer site with low confidence', () => {
    const text = renderText(template, {
      analysis: { confidence: 0.59 },
      secondRecording: { analysis: { levineGrade: 4, acvimStage: 'indeterminate' } },
    });

    expect(text).toMatch(/stage B2 (ACVIM )?Low confidence/);
  });

  it('says when the mitral site was not assessed', () => {
    const recordings = [createRecordingFixture({ site: 'aortic' })];

    expect(renderText(template, { visit: { recordings } })).toContain('Mitral site not assessed');
  });

  it('lets no field add an element or an attribute', () => {
    const markup = renderMarkup(template, fillTextFields('" onload="a"><script>'));

    expect(markup).not.toMatch(/<script|onload="/);
  });

  it.each(['<b>', `"O'Neil"`, '🐶', 'רקס', '../..', '$&{name}'])(
    'prints %s wherever it prints plain text',
    (text) => {
      const countOccurrences = (value) =>
        renderText(template, fillTextFields(value)).split(String(html`${value}`)).length;

      expect(countOccurrences(text)).toBe(countOccurrences('Ziggy'));
    },
  );

  it('has no invalid number with empty peaks, equal weights and ungraded visits', () => {
    const markup = renderMarkup(template, {
      visit: { recordings: [createRecordingFixture({ waveformPeaks: [] })] },
      visits: [{ ...EARLIER_VISIT, analyses: [] }],
    });

    expect(markup).not.toMatch(/NaN|Infinity|undefined/);
  });

  it('renders a visit without recordings', () => {
    expect(renderText(template, { visit: { recordings: [], analyses: [] } })).toContain('No grade');
  });
});

describe('renderReport sections', () => {
  it.each([
    ['owner', 'graph', 'What we heard'],
    ['owner', 'loudness', 'How loud it is'],
    ['owner', 'nextSteps', 'blue gums is an emergency'],
    ['owner', 'trend', 'Weight, kg'],
    ['colleague', 'graph', 'Phonocardiograms'],
    ['colleague', 'trend', 'Weight, kg'],
    ['colleague', 'notes', 'Coughs at night'],
  ])('switches the %s report’s %s', (template, section, expectedText) => {
    const records = { visit: { clinicianNotes: 'Coughs at night' }, visits: [EARLIER_VISIT] };
    const sections = ALL_SECTIONS.filter((other) => other !== section);

    expect(renderText(template, records)).toContain(expectedText);
    expect(renderText(template, { ...records, options: { sections } })).not.toContain(expectedText);
  });

  it.each([
    ['owner', /How loud it is Clinician-adjusted/],
    ['colleague', /Phonocardiograms \* Clinician-adjusted .* Mitral 4\/6 Loud\*/],
  ])('labels an overridden grade where the %s report repeats it', (template, expectedPattern) => {
    expect(renderText(template, { analysis: { overrideGrade: 4 } })).toMatch(expectedPattern);
  });

  it('keeps clinician notes out of the Owner report', () => {
    expect(renderText('owner', { visit: { clinicianNotes: 'Bites' } })).not.toContain('Bites');
  });

  it.each([
    ['mitral', 'tone-clear'],
    ['aortic', 'tone-ungraded'],
  ])('colours an owner’s grade 0 from only the %s site with %s', (site, expectedClass) => {
    const visit = { recordings: [createRecordingFixture({ site })] };
    const markup = renderMarkup('owner', { visit, analysis: { murmurPresent: false } });

    expect(markup).toContain(`grade-tile panel ${expectedClass}`);
  });

  it('labels the normal heartbeat as an illustration', () => {
    expect(renderText('owner')).toContain('A normal heartbeat Illustration');
  });

  it.each([
    [null, true],
    [0, false],
  ])('with overrideGrade %s, marks the murmur on stored peaks: %s', (overrideGrade, isMarked) => {
    const beats = [{ s1StartSec: 0.01, s1EndSec: 0.03, s2StartSec: 0.06, s2EndSec: 0.08 }];
    const text = renderText('owner', { analysis: { beats, overrideGrade } });

    expect(text.includes('shown here in amber')).toBe(isMarked);
  });

  it('lists unreadable and unrecorded sites for a colleague', () => {
    const analyses = [createUngradedAnalysisFixture({ unreadableReason: 'too_noisy' })];

    expect(renderText('colleague', { visit: { analyses } })).toContain(
      'Mitral Left, 5th ICS Unreadable Too much noise – – Pulmonic Left, 3rd ICS Not recorded',
    );
  });

  it('gives a colleague the model version and the validation note', () => {
    expect(renderText('colleague')).toContain(
      `Analysis model: m1 · Input: Room 2 stethoscope ${VALIDATION_NOTE}`,
    );
  });

  it('gives a colleague the exam findings', () => {
    const recordings = [createRecordingFixture({ precordialThrill: 'palpable' })];
    const text = renderText('colleague', { visit: { recordings, heartFailure: 'refractory' } });

    expect(text).toContain('Precordial thrill Palpable (mitral) Heart failure Refractory');
  });
});
