import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { encodeWav } from '@thrum/core/audio';
import { DISCLAIMER } from '@thrum/core/clinical';
import { DRAFT_LABEL } from '@thrum/core/report';
import {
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
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';
import { createCurrentAnalysis, REVIEW_FIELDS, STAFF_USER } from '../../../test/visitScreens';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const WAV_BYTES = encodeWav(synthesizeHeartbeat({ preset: 'moderate', durationSec: 5 }));
const TYPED_SUMMARY = 'Come back on Tuesday.';
const OUTDATED_REPORT = createReportFixture({ summary: 'A soft murmur.' });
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
    patients: [createPatientFixture()],
    visits: [createVisitFixture()],
    files: { 'audio/recording-1.wav': WAV_BYTES, 'reports/report-1.pdf': Uint8Array.of(1) },
    ...records,
  });
}

async function renderBuilder(records) {
  const app = await renderRoute(BUILDER_ROUTE, records);
  await screen.findByRole('button', { name: 'Preview' });
  return app;
}

async function typeSummary(text) {
  await pressControl('Edit summary');
  await fireEvent.changeText(screen.getByLabelText('Summary'), text);
  await pressControl('Save summary');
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
      expect.stringMatching(/^file:.*\/Rex-heart-report-2027-01-08\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
    );
  });

  it('prints the previewed HTML on A4 and leaves no copy in the cache', async () => {
    await renderBuilder();
    const { html } = WebView.mock.lastCall[0].source;

    await shareReport();

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html, width: 595.28, height: 841.89, textZoom: 100 }),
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
    await typeSummary(TYPED_SUMMARY);

    const sharedHtml = await shareReport();

    expect(sharedHtml).toContain('Cardiac auscultation report');
    expect(sharedHtml).toContain(TYPED_SUMMARY);
    expect(sharedHtml).not.toContain('Phonocardiograms');
  });

  it('keeps the reviewer under a summary that a vet typed', async () => {
    await renderBuilder({ visits: [createVisitFixture(REVIEW_FIELDS)] });

    await typeSummary(TYPED_SUMMARY);

    expect(await shareReport()).toContain('Reviewed by');
  });

  it('marks a reviewed visit’s report as a draft once staff type a summary', async () => {
    await renderBuilder({ user: STAFF_USER, visits: [createVisitFixture(REVIEW_FIELDS)] });
    expect(await shareReport()).toContain('Reviewed by');

    await typeSummary(TYPED_SUMMARY);

    expect(await screen.findByText(/so this report is a draft/)).toBeOnTheScreen();
    expect(await shareReport()).toContain(DRAFT_LABEL);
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

    await typeSummary('a'.repeat(10_001));

    expect(await screen.findByText('Use at most 10,000 characters')).toBeOnTheScreen();
  });

  it('prompts before leaving with a summary that was not shared', async () => {
    await renderBuilder();
    await typeSummary(TYPED_SUMMARY);

    await pressControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('navigates back without a prompt once the summary has been shared', async () => {
    await renderBuilder();
    await typeSummary(TYPED_SUMMARY);
    await shareReport();

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  it.each([
    ['print', printToFileAsync, /Couldn’t create the PDF/],
    ['share', shareAsync, /sharing didn’t start/],
  ])('reports a %s failure and keeps the draft', async (_step, nativeCall, expectedMessage) => {
    const { repositories } = await renderBuilder();
    await typeSummary(TYPED_SUMMARY);
    nativeCall.mockRejectedValueOnce(new Error('native failure'));

    await pressControl('Share PDF');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await shareReport()).toContain(TYPED_SUMMARY);
    expect(await repositories.reports.listReports('visit-1')).toHaveLength(1);
  });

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

  it('rebuilds an out-of-date report, with a new suggested summary, before sharing', async () => {
    await renderRoute(VISIT_ROUTE, { reports: [OUTDATED_REPORT] });
    await screen.findByText('Out of date');

    expect(await shareReport('Share Owner report')).toContain('The murmur is loud enough');
    await waitFor(() => expect(screen.queryByText('Out of date')).not.toBeOnTheScreen());
  });

  it('rebuilds a report that was made before the review', async () => {
    await renderRoute(VISIT_ROUTE);
    await pressControl('Create report');
    await shareReport();
    await pressControl('Back');

    await pressControl('Mark reviewed');
    await screen.findByText('Out of date');

    expect(await shareReport('Share Owner report')).toContain('Reviewed by');
  });

  it('shares an out-of-date edited summary only after it has been checked', async () => {
    await renderRoute(VISIT_ROUTE, { reports: [{ ...OUTDATED_REPORT, isSummaryEdited: true }] });

    await pressControl('Share Owner report');
    await pressControl('Check summary');
    expect(shareAsync).not.toHaveBeenCalled();
    await pressControl('Save summary');

    expect(await shareReport()).toContain(OUTDATED_REPORT.summary);
  });

  it('opens the builder instead of sharing a report whose result is now withheld', async () => {
    const visits = [createVisitFixture({ weightKg: 24, analyses: [createCurrentAnalysis()] })];
    await renderRoute(VISIT_ROUTE, { visits, reports: [OUTDATED_REPORT] });

    await pressControl('Share Owner report');

    expect(await screen.findByText(/The report leaves it out/)).toBeOnTheScreen();
    expect(printToFileAsync).not.toHaveBeenCalled();
  });

  it('deletes a report and its PDF', async () => {
    const { files } = await renderRoute(VISIT_ROUTE, { reports: [OUTDATED_REPORT] });

    await pressControl(/Owner report.*Out of date/);
    await pressControl('Delete');
    await pressControl('Delete');

    await screen.findByRole('button', { name: 'Create report' });
    await waitFor(() => expect(screen.queryByText('Owner report')).not.toBeOnTheScreen());
    expect(await files.listFiles('reports')).toEqual([]);
  });
});
