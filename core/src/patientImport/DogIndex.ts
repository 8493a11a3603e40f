import type { Patient } from '../records';
import type { RowValues } from './readRow';
import { isEquivalentId, type StoredDog } from './updates';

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

/** Finds the stored dogs that a row may describe. */
export class DogIndex {
  private readonly dogsByThrumId: Map<string, StoredDog[]>;
  private readonly dogsByPracticeId: Map<string, StoredDog[]>;
  private readonly dogsByNameAndOwner: Map<string, StoredDog[]>;

  constructor(dogs: StoredDog[]) {
    this.dogsByThrumId = groupDogs(dogs, ({ id }) => id);
    this.dogsByPracticeId = groupDogs(dogs, ({ practiceId }) => practiceId.toLowerCase());
    this.dogsByNameAndOwner = groupDogs(dogs, getNameAndOwnerKey);
  }

  findById({ thrumId = '', practiceId = '' }: RowValues): StoredDog[] {
    return (
      this.dogsByThrumId.get(thrumId) ?? this.dogsByPracticeId.get(practiceId.toLowerCase()) ?? []
    );
  }

  /** Leaves out a dog whose practice ID or birth date shows that it is another one. */
  findByNameAndOwner(values: RowValues): StoredDog[] {
    const dogs = this.dogsByNameAndOwner.get(getNameAndOwnerKey(values)) ?? [];
    return dogs.filter(({ patient }) => canBeSameDog(patient, values));
  }
}
