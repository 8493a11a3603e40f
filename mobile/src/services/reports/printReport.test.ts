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
  return { html: '<p>Report</p>', paperSize: 'a4', fields: createReportFixture(fields) };
}

describe('printReport', () => {
  it('keeps the first PDF when a second has the same options', async () => {
    const dependencies = await createDependencies();
    await printReport(dependencies, createJob());

    await printReport(dependencies, createJob());

    expect(await dependencies.reports.listReports('visit-1')).toHaveLength(2);
    expect(await dependencies.files.listFiles('reports')).toHaveLength(2);
  });

  it('leaves no PDF when the visit no longer exists', async () => {
    const dependencies = await createDependencies();

    await expect(printReport(dependencies, createJob({ visitId: 'deleted' }))).rejects.toThrow();

    expect(await dependencies.files.listFiles('reports')).toEqual([]);
  });
});
