import type { Patient } from '../records';
import type { RowValues } from './readRow';
import { getUnpaddedId, isEquivalentId, type StoredDog } from './updates';

/** Ignores case, accents, punctuation and spacing. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f'‘’.,-]/g, '');
}

function getNameAndOwnerKey({
  name,
  ownerLabel = '',
}: Pick<RowValues, 'name' | 'ownerLabel'>): string {
  return `${getNameKey(name)}/${getNameKey(ownerLabel)}`;
}

function groupDogs(
  dogs: StoredDog[],
  getKey: (patient: Patient) => string,
): Map<string, StoredDog[]> {
  const dogsByKey = new Map<string, StoredDog[]>();
  for (const dog of dogs) {
    const key = getKey(dog.patient);
    if (key !== '') dogsByKey.set(key, [...(dogsByKey.get(key) ?? []), dog]);
  }
  return dogsByKey;
}

function canBeSameDog({ practiceId, birthDate }: Patient, values: RowValues): boolean {
  if (practiceId !== '' && values.practiceId) return isEquivalentId(practiceId, values.practiceId);
  return birthDate === null || values.birthDate === undefined || birthDate === values.birthDate;
}

/** An ID that differs in its leading zeros needs the birth date, or else the owner, not to differ. */
function isConsistentWithRow({ birthDate, ownerLabel }: Patient, values: RowValues): boolean {
  if (birthDate !== null && values.birthDate !== undefined) return birthDate === values.birthDate;
  return (
    ownerLabel === '' || getNameKey(ownerLabel) === getNameKey(values.ownerLabel ?? ownerLabel)
  );
}

/** Finds the stored dogs that a row may describe. */
export class DogIndex {
  private readonly dogsByThrumId: Map<string, StoredDog[]>;
  private readonly dogsByPracticeId: Map<string, StoredDog[]>;
  /** Omits each dog whose exact ID is in the file, since 0517 and 517 can be two dogs. */
  private readonly dogsByUnpaddedId: Map<string, StoredDog[]>;
  private readonly dogsByNameAndOwner: Map<string, StoredDog[]>;

  constructor(dogs: StoredDog[], rows: RowValues[]) {
    const listedIds = new Set(rows.map(({ practiceId }) => practiceId?.toLowerCase()));
    this.dogsByThrumId = groupDogs(dogs, ({ id }) => id);
    this.dogsByPracticeId = groupDogs(dogs, ({ practiceId }) => practiceId.toLowerCase());
    this.dogsByUnpaddedId = groupDogs(dogs, ({ practiceId }) =>
      listedIds.has(practiceId.toLowerCase()) ? '' : getUnpaddedId(practiceId),
    );
    this.dogsByNameAndOwner = groupDogs(dogs, getNameAndOwnerKey);
  }

  findById(values: RowValues): StoredDog[] {
    const { thrumId = '', practiceId = '' } = values;
    return (
      this.dogsByThrumId.get(thrumId) ??
      this.dogsByPracticeId.get(practiceId.toLowerCase()) ??
      this.dogsByUnpaddedId
        .get(getUnpaddedId(practiceId))
        ?.filter(({ patient }) => isConsistentWithRow(patient, values)) ??
      []
    );
  }

  /** Leaves out a dog whose practice ID or birth date shows that it is another one. */
  findByNameAndOwner(values: RowValues): StoredDog[] {
    const dogs = this.dogsByNameAndOwner.get(getNameAndOwnerKey(values)) ?? [];
    return dogs.filter(({ patient }) => canBeSameDog(patient, values));
  }
}
