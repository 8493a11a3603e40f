import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { encodeWav } from '@thrum/core/audio';
import { DISCLAIMER } from '@thrum/core/clinical';
import { DRAFT_LABEL } from '@thrum/core/report';
import {
  createExamFixture,
  createPatientFixture,
  createReportFixture,
  createUserFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { WebView } from 'react-native-webview';
import { ExpoFileStore } from '@/services/files/ExpoFileStore';
import { WebViewPreview } from '@/services/htmlPreview/WebViewPreview';
import { expoPdfPrinter } from '@/services/printing/expoPdfPrinter';
import { expoShareSheet } from '@/services/sharing/expoShareSheet';
import { synthesizeHeartbeat } from '../../../../dev/src/heartbeat';
import { createReportText } from '../../../../dev/src/reports/sampleCases';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';
import { REVIEW_FIELDS, STAFF_USER } from '../../../test/visitScreens';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const WAV_BYTES = encodeWav(synthesizeHeartbeat({ preset: 'moderate', durationSec: 5 }));
const TYPED_SUMMARY = 'Come back on Tuesday.';
const EARLIER_REPORT = createReportFixture({ summary: 'A soft murmur.' });
const BUILDER_ROUTE = { name: 'ReportBuilder', params: { visitId: 'visit-1' } };
const VISIT_ROUTE = { name: 'VisitDetail', params: { visitId: 'visit-1' } };
const printerOutputFile = new File(Paths.cache, 'printed.pdf');

beforeEach(() => {
  jest.clearAllMocks();
  // The simulated PDF holds the HTML, so that a test can read what was shared.
  printToFileAsync.mockImplementation(async ({ html }) => {
    await printerOutputFile.write(html);
    return { uri: printerOutputFile.uri };
  });
});

afterEach(() => new ExpoFileStore('user-1').deleteAll());

function renderRoute(route, { user = createUserFixture(), ...records } = {}) {
  const services = {
    ...createTestServices(user),
    createFileStore: (userId) => new ExpoFileStore(userId),
    pdfPrinter: expoPdfPrinter,
    shareSheet: expoShareSheet,
    HtmlPreview: WebViewPreview,
  };
  return renderApp({
    user,
    services,
    routes: [route],
    patients: [createPatientFixture({ practiceId: '10517' })],
    visits: [createVisitFixture()],
    files: { 'audio/recording-1.wav': WAV_BYTES, 'reports/report-1.pdf': Uint8Array.of(1) },
    ...records,
  });
}

function raiseGrade(visit) {
  return { ...visit, analyses: [{ ...visit.analyses[0], levineGrade: 4 }] };
}

async function renderBuilder(records) {
  const app = await renderRoute(BUILDER_ROUTE, records);
  await screen.findByRole('button', { name: 'Preview' });
  return app;
}

async function typeText(text, label = 'Summary') {
  await pressControl(`Edit ${label.toLowerCase()}`);
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl('Save text');
}

async function saveText(text, label) {
  await typeText(text, label);
  await screen.findByText(/^Written by/);
}

/** Returns the contents of the file that reached the share sheet. */
async function shareReport(buttonName = 'Share PDF') {
  shareAsync.mockClear();
  await pressControl(buttonName);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await screen.findByRole('button', { name: buttonName });
  return new File(shareAsync.mock.lastCall[0]).text();
}

describe('Report builder', () => {
  it('acceptance check 9: shares an Owner PDF that has the graph and the disclaimer', async () => {
    await renderBuilder();

    const sharedHtml = await shareReport();

    expect(sharedHtml).toContain('aria-label="Heart sound graph"');
    expect(sharedHtml).toContain(DISCLAIMER);
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:.*\/Rex-10517-heart-report-2027-01-08\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
    );
  });

  it.each([
    ['a4', { width: 595.28, height: 841.89 }],
    ['letter', { width: 612, height: 792 }],
  ])('prints the previewed HTML on %s and leaves no copy in the cache', async (paperSize, size) => {
    await renderBuilder({ settings: { paperSize } });
    const { html } = WebView.mock.lastCall[0].source;

    await shareReport();

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html, ...size, textZoom: 100 }),
    );
    expect(printerOutputFile.exists).toBe(false);
  });

  it('previews with scripts and navigation off', async () => {
    await renderBuilder();

    await pressControl('Preview');

    const [webViewProps] = WebView.mock.calls.find(([props]) => props.scrollEnabled);
    expect(webViewProps.javaScriptEnabled).toBe(false);
    expect(webViewProps.onShouldStartLoadWithRequest({ url: 'https://thrum.test' })).toBe(false);
  });

  it('shares the chosen template, sections and summary', async () => {
    await renderBuilder();
    await pressControl('Colleague', 'radio');
    await pressControl('Phonocardiograms', 'switch');
    await saveText(TYPED_SUMMARY, 'Question or summary');

    const sharedHtml = await shareReport();

    expect(sharedHtml).toContain('Cardiac auscultation report');
    expect(sharedHtml).toContain(TYPED_SUMMARY);
    expect(sharedHtml).not.toContain('Phonocardiograms');
  });

  it('stores next steps on the visit, which stays reviewed when a vet wrote them', async () => {
    const { repositories } = await renderBuilder({ visits: [createVisitFixture(REVIEW_FIELDS)] });

    await saveText(TYPED_SUMMARY, 'Next steps');

    expect(await repositories.visits.getVisit('visit-1')).toMatchObject({
      status: 'reviewed',
      reportTexts: [
        {
          id: 'owner-next-steps',
          text: TYPED_SUMMARY,
          authorName: 'Dr Anna Lee',
          resultDigest: expect.any(String),
        },
      ],
    });
  });

  it('marks a reviewed visit’s report as a draft once staff write a summary', async () => {
    await renderBuilder({ user: STAFF_USER, visits: [createVisitFixture(REVIEW_FIELDS)] });

    await saveText(TYPED_SUMMARY);

    expect(screen.getByText(/Until then the report is a draft/)).toBeOnTheScreen();
    expect(await shareReport()).toContain(DRAFT_LABEL);
  });

  it('shares a summary that was written for another grade once it has been checked', async () => {
    const text = { ...createReportText('owner-summary', TYPED_SUMMARY), resultDigest: 'grade 1' };
    await renderBuilder({ visits: [createVisitFixture({ reportTexts: [text] })] });

    await pressControl('Check summary');
    await pressControl('Save text');

    expect(await shareReport()).toContain(TYPED_SUMMARY);
  });

  it('shares the stored result when Share is tapped before a refetch has shown it', async () => {
    const { repositories } = await renderBuilder();
    await repositories.visits.updateVisit('visit-1', raiseGrade);

    expect(await shareReport()).toContain('Loud murmur');
  });

  it('says that a visit is incomplete, and what to do next', async () => {
    await renderBuilder({
      visits: [
        createExamFixture([
          ['mitral', 0],
          ['aortic', 'unreadable'],
        ]),
      ],
    });

    expect(screen.getByText(/This visit is incomplete/)).toBeOnTheScreen();
    expect(screen.getByText('Aortic unreadable')).toBeOnTheScreen();
    expect(screen.getByText('Record this site again, or grade it by ear.')).toBeOnTheScreen();
  });

  it('locks the disclaimer on', async () => {
    await renderBuilder();

    expect(screen.getByRole('switch', { name: 'Disclaimer', checked: true })).toBeDisabled();
  });

  it('draws the graph from stored peaks when the audio cannot be downloaded', async () => {
    await renderBuilder({ files: {} });

    expect(screen.getByText(/Some audio isn’t on this phone/)).toBeOnTheScreen();
    expect(await shareReport()).toContain('aria-label="Heart sound graph"');
  });

  it('refuses a summary over 10,000 characters', async () => {
    await renderBuilder();

    await typeText('a'.repeat(10_001));

    expect(await screen.findByText('Use at most 10,000 characters')).toBeOnTheScreen();
  });

  it.each([
    ['print', printToFileAsync, /Couldn’t create the PDF/],
    ['share', shareAsync, /sharing didn’t start/],
  ])(
    'shows a %s failure, and saves one PDF on retry',
    async (_step, nativeCall, expectedMessage) => {
      const { repositories } = await renderBuilder();
      nativeCall.mockRejectedValueOnce(new Error('native failure'));

      await pressControl('Share PDF');
      await screen.findByText(expectedMessage);
      await shareReport();

      expect(await repositories.reports.listReports('visit-1')).toHaveLength(1);
    },
  );

  it('shows the deleted state for a deleted visit', async () => {
    await renderRoute(BUILDER_ROUTE, { visits: [] });

    expect(await screen.findByText('This visit was deleted')).toBeOnTheScreen();
  });
});

describe('Saved reports', () => {
  it('shares a current report again without printing', async () => {
    await renderRoute(VISIT_ROUTE);
    await pressControl('Create report');
    const firstHtml = await shareReport();
    await pressControl('Back');

    expect(await shareReport('Share Owner report')).toBe(firstHtml);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps an earlier version when a new PDF is made from it', async () => {
    const { repositories } = await renderRoute(VISIT_ROUTE, { reports: [EARLIER_REPORT] });
    await pressControl('Share Owner report');

    await shareReport();

    expect(await repositories.reports.listReports('visit-1')).toEqual([
      expect.objectContaining({ template: 'owner' }),
      EARLIER_REPORT,
    ]);
  });

  it('shares an earlier version as it was saved', async () => {
    await renderRoute(VISIT_ROUTE, { reports: [EARLIER_REPORT] });
    await pressControl('Share Owner report');

    expect(await shareReport('Share earlier PDF')).toBe('\u0001');
  });

  it('opens a summary that is stored only with its report', async () => {
    await renderRoute(VISIT_ROUTE, { reports: [{ ...EARLIER_REPORT, isSummaryEdited: true }] });
    await pressControl('Share Owner report');

    await pressControl('Open its summary');

    expect(screen.getByLabelText('Summary')).toHaveDisplayValue(EARLIER_REPORT.summary);
  });

  it('deletes a report and its PDF', async () => {
    const { files } = await renderRoute(VISIT_ROUTE, { reports: [EARLIER_REPORT] });

    await pressControl(/Owner report.*Earlier version/);
    await pressControl('Delete');
    await pressControl('Delete');

    await screen.findByRole('button', { name: 'Create report' });
    await waitFor(() => expect(screen.queryByText('Owner report')).not.toBeOnTheScreen());
    expect(await files.listFiles('reports')).toEqual([]);
  });
});
