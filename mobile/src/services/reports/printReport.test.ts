import { createPatientFixture, createReportFixture, createVisitFixture } from '@thrum/core/testing';
import { randomUUID } from 'node:crypto';
import { FakePdfPrinter } from '../../../../dev/src/standIns/FakePdfPrinter';
import { KeyValueFileStore } from '../../../../dev/src/standIns/KeyValueFileStore';
import { insertSyncedRecords, openTestDatabase } from '../../../../dev/src/testing/testDatabase';
import { printReport } from './printReport';

async function createDependencies() {
  const files = new KeyValueFileStore();
  const database = await openTestDatabase({ files });
  await insertSyncedRecords(database, {
    patients: [createPatientFixture()],
    visits: [createVisitFixture()],
  });
  const { reports } = database.repositories;
  return { pdfPrinter: new FakePdfPrinter(), files, reports, createId: randomUUID };
}

function createJob(fields) {
  return { html: '<p>Report</p>', fields: createReportFixture(fields) };
}

describe('printReport', () => {
  it('replaces a report that has the same options, and its PDF', async () => {
    const dependencies = await createDependencies();
    await printReport(dependencies, createJob({ summary: 'Earlier suggestion' }));

    const report = await printReport(dependencies, createJob({ summary: 'New suggestion' }));

    expect(await dependencies.reports.listReports('visit-1')).toEqual([report]);
    expect(await dependencies.files.listFiles('reports')).toEqual([report.pdfPath]);
  });

  it('keeps a report that has a different edited summary', async () => {
    const dependencies = await createDependencies();
    await printReport(dependencies, createJob({ summary: 'For Dr Shah', isSummaryEdited: true }));

    await printReport(dependencies, createJob({ summary: 'Suggestion' }));

    expect(await dependencies.reports.listReports('visit-1')).toHaveLength(2);
  });

  it('leaves no PDF when the visit no longer exists', async () => {
    const dependencies = await createDependencies();

    await expect(printReport(dependencies, createJob({ visitId: 'deleted' }))).rejects.toThrow();

    expect(await dependencies.files.listFiles('reports')).toEqual([]);
  });
});
