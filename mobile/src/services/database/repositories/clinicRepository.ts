import { isSameValue } from '@thrum/core/sync';
import {
  clinicEditsSchema,
  listReplacedValues,
  type ClinicDetails,
  type ClinicEdits,
} from '../../clinic/clinicEdits';
import type { Connection, Orm } from '../Connection';
import type { ClinicRepository, StoredClinic } from '../Repositories';
import { clinic } from '../schema';

async function readClinic(orm: Orm): Promise<StoredClinic> {
  const [{ id, details, pendingEdits, replacedValues }] = await orm.select().from(clinic);
  return { id, details, pendingEdits: pendingEdits ?? {}, replacedValues: replacedValues ?? {} };
}

function omitEdits(pendingEdits: ClinicEdits, omittedEdits: ClinicEdits): ClinicEdits {
  const omittedValues = new Map(Object.entries(omittedEdits));
  return Object.fromEntries(
    Object.entries(pendingEdits).filter(([name, value]) => omittedValues.get(name) !== value),
  );
}

function applyDetails(
  { details: previousDetails, pendingEdits, replacedValues }: StoredClinic,
  details: ClinicDetails,
  sentEdits: ClinicEdits,
): Partial<StoredClinic> {
  // Before the first sync, the phone has the name from its profile and no settings.
  const { name, settings } = previousDetails ?? { name: details.name, settings: {} };
  const newValues = listReplacedValues(pendingEdits, {
    base: { ...settings, clinicName: name, ...sentEdits },
    remote: { ...details.settings, clinicName: details.name },
  });
  return { details, replacedValues: { ...replacedValues, ...newValues } };
}

export function createClinicRepository(connection: Connection): ClinicRepository {
  function updateClinic(
    getUpdate: (storedClinic: StoredClinic) => Partial<StoredClinic>,
  ): Promise<void> {
    return connection.runTransaction(async ({ orm, change }) => {
      const storedClinic = await readClinic(orm);
      const update = getUpdate(storedClinic);
      if (isSameValue({ ...storedClinic, ...update }, storedClinic)) return;
      await orm.update(clinic).set(update);
      change.hasMemberChange = true;
    });
  }

  return {
    getClinic: () => connection.runQuery(readClinic),
    saveDetails: (details, sentEdits = {}) =>
      updateClinic((storedClinic) => applyDetails(storedClinic, details, sentEdits)),
    addPendingEdits: (edits, newValues) =>
      updateClinic(({ pendingEdits, replacedValues }) => ({
        pendingEdits: clinicEditsSchema.parse({ ...pendingEdits, ...edits }),
        replacedValues: omitEdits({ ...replacedValues, ...newValues }, edits),
      })),
    dismissReplacedValues: (values) =>
      updateClinic(({ replacedValues }) => ({ replacedValues: omitEdits(replacedValues, values) })),
    removePendingEdits: (edits) =>
      updateClinic(({ pendingEdits }) => ({ pendingEdits: omitEdits(pendingEdits, edits) })),
  };
}
