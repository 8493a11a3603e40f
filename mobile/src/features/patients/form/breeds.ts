import { normalizeSearchText } from '@/services/database/searchText';

const BREEDS = `
  Airedale Terrier, Akita, Alaskan Malamute, American Bulldog, American Cocker Spaniel,
  American Pit Bull Terrier, American Staffordshire Terrier, Australian Cattle Dog,
  Australian Shepherd, Basenji, Basset Hound, Beagle, Bearded Collie, Belgian Malinois,
  Bernese Mountain Dog, Bichon Frisé, Bloodhound, Border Collie, Border Terrier, Boston Terrier,
  Boxer, Brittany, Bull Terrier, Bulldog, Bullmastiff, Cairn Terrier, Cane Corso,
  Cardigan Welsh Corgi, Cavalier King Charles Spaniel, Cavapoo, Chihuahua, Chinese Crested,
  Chow Chow, Cockapoo, Cocker Spaniel, Coton de Tuléar, Dachshund, Dalmatian, Doberman Pinscher,
  Dogue de Bordeaux, English Setter, English Springer Spaniel, Flat-Coated Retriever, Fox Terrier,
  French Bulldog, German Shepherd, German Shorthaired Pointer, Giant Schnauzer, Golden Retriever,
  Goldendoodle, Great Dane, Great Pyrenees, Greyhound, Havanese, Irish Setter, Irish Wolfhound,
  Italian Greyhound, Jack Russell Terrier, Japanese Chin, Keeshond, King Charles Spaniel,
  Labrador Retriever, Labradoodle, Leonberger, Lhasa Apso, Lurcher, Maltese, Maltipoo, Mastiff,
  Miniature Dachshund, Miniature Pinscher, Miniature Poodle, Miniature Schnauzer, Mixed breed,
  Newfoundland, Norfolk Terrier, Old English Sheepdog, Papillon, Pekingese, Pembroke Welsh Corgi,
  Pointer, Pomeranian, Portuguese Water Dog, Pug, Rhodesian Ridgeback, Rottweiler, Rough Collie,
  Saint Bernard, Saluki, Samoyed, Scottish Deerhound, Scottish Terrier, Shar Pei,
  Shetland Sheepdog, Shiba Inu, Shih Tzu, Siberian Husky, Staffordshire Bull Terrier,
  Standard Poodle, Standard Schnauzer, Tibetan Terrier, Toy Poodle, Vizsla, Weimaraner,
  West Highland White Terrier, Whippet, Yorkshire Terrier`
  .split(',')
  .map((breed) => breed.trim());

const MIN_SEARCH_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 6;

/** Returns the breeds with a word prefixed by text, by match index; none for an exact match. */
export function suggestBreeds(text: string): string[] {
  const searchText = normalizeSearchText(text);
  if (searchText.length < MIN_SEARCH_LENGTH || BREEDS.includes(text.trim())) return [];

  return BREEDS.map((breed) => ({
    breed,
    matchIndex: ` ${normalizeSearchText(breed)}`.indexOf(` ${searchText}`),
  }))
    .filter(({ matchIndex }) => matchIndex >= 0)
    .sort((firstMatch, secondMatch) => firstMatch.matchIndex - secondMatch.matchIndex)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ breed }) => breed);
}
