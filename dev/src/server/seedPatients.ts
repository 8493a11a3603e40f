import { SITES, type Patient } from '@thrum/core/records';
import type { HeartbeatPreset } from '../heartbeat';
import type { VisitPlan } from './createSimulatedVisit';

export interface SeedVisit extends Omit<VisitPlan, 'date'> {
  daysAgo: number;
  isReviewed?: boolean;
  /** The vet's override of the first recording's grade. */
  adjustedGrade?: number;
}

export interface SeedPatient extends Pick<
  Patient,
  'name' | 'breed' | 'sex' | 'neutered' | 'weightKg' | 'ownerLabel'
> {
  ageMonths: number;
  notes?: string;
  /** Oldest first. */
  visits: SeedVisit[];
}

/** Assigns presets to the sites in examination order. */
function planSites(...presets: HeartbeatPreset[]): VisitPlan['recordings'] {
  return presets.map((preset, index) => ({ site: SITES[index], preset }));
}

/** Fictional dogs. The presets choose the audio; the analyzer decides the grades. */
export const SEED_PATIENTS: SeedPatient[] = [
  {
    name: 'Rex',
    breed: 'Cavalier King Charles Spaniel',
    sex: 'm',
    neutered: true,
    ageMonths: 117,
    weightKg: 9,
    ownerLabel: 'Patel',
    notes: 'Calmest on the floor, with his owner beside him.',
    visits: [
      { daysAgo: 728, weightKg: 8.4, heartRateBpm: 96, recordings: planSites('normal') },
      { daysAgo: 371, weightKg: 8.7, heartRateBpm: 102, recordings: planSites('soft') },
      { daysAgo: 182, weightKg: 8.9, heartRateBpm: 106, recordings: planSites('soft', 'normal') },
      {
        daysAgo: 0,
        heartRateBpm: 112,
        isReviewed: false,
        recordings: planSites('moderate', 'soft', 'normal', 'normal'),
        clinicianNotes:
          'Bright, no cough, exercising normally. Louder than six months ago. Echo advised.',
      },
    ],
  },
  {
    name: 'Bella',
    breed: 'Labrador Retriever',
    sex: 'f',
    neutered: true,
    ageMonths: 52,
    weightKg: 28.5,
    ownerLabel: 'Okafor',
    visits: [
      { daysAgo: 364, weightKg: 27.2, heartRateBpm: 88, recordings: planSites('normal') },
      {
        daysAgo: 1,
        heartRateBpm: 92,
        recordings: planSites('normal', 'normal', 'normal', 'normal'),
        clinicianNotes: 'Annual check and booster. No concerns.',
      },
    ],
  },
  {
    name: 'Juno',
    breed: 'Whippet',
    sex: 'f',
    neutered: false,
    ageMonths: 27,
    weightKg: 11.8,
    ownerLabel: 'Moreau',
    visits: [],
  },
  {
    name: 'Otto',
    breed: 'Dachshund',
    sex: 'm',
    neutered: true,
    ageMonths: 136,
    weightKg: 7.6,
    ownerLabel: 'Novak',
    visits: [
      { daysAgo: 690, weightKg: 8.3, heartRateBpm: 104, recordings: planSites('normal') },
      { daysAgo: 335, weightKg: 7.9, heartRateBpm: 108, recordings: planSites('normal') },
      {
        daysAgo: 4,
        heartRateBpm: 116,
        recordings: planSites('soft', 'normal'),
        clinicianNotes: 'New soft murmur, no clinical signs. Listen again in six months.',
      },
    ],
  },
  {
    name: 'Pippa',
    breed: 'Toy Poodle',
    sex: 'f',
    neutered: true,
    ageMonths: 149,
    weightKg: 3.9,
    ownerLabel: 'Reyes',
    visits: [
      { daysAgo: 560, weightKg: 4.2, heartRateBpm: 118, recordings: planSites('soft') },
      { daysAgo: 203, weightKg: 4.1, heartRateBpm: 124, recordings: planSites('moderate') },
      {
        daysAgo: 9,
        heartRateBpm: 132,
        adjustedGrade: 4,
        recordings: planSites('moderate', 'soft'),
        clinicianNotes: 'Radiates widely, no thrill. Referred for an echocardiogram.',
      },
    ],
  },
  {
    name: 'Milo',
    breed: 'Border Collie',
    sex: 'm',
    neutered: false,
    ageMonths: 4,
    weightKg: 8.2,
    ownerLabel: 'Lindqvist',
    visits: [
      {
        daysAgo: 12,
        heartRateBpm: 150,
        isReviewed: false,
        recordings: planSites('normal', 'normal', 'soft', 'normal'),
        clinicianNotes: 'Puppy vaccination. Growing well.',
      },
    ],
  },
  {
    name: 'Coco',
    breed: 'Chihuahua',
    sex: 'f',
    neutered: true,
    ageMonths: 160,
    weightKg: 2.6,
    ownerLabel: 'Haddad',
    notes: 'On heart medication. Owner counts her sleeping breaths.',
    visits: [
      { daysAgo: 410, weightKg: 3, heartRateBpm: 126, recordings: planSites('moderate') },
      { daysAgo: 150, weightKg: 2.8, heartRateBpm: 136, recordings: planSites('loud') },
      {
        daysAgo: 21,
        heartRateBpm: 146,
        heartFailure: 'current_or_past',
        recordings: [{ site: 'mitral', preset: 'loud', precordialThrill: 'palpable' }],
        clinicianNotes: 'Stable since treatment for pulmonary edema. Recheck in four weeks.',
      },
    ],
  },
  {
    name: 'Bruno',
    breed: 'Boxer',
    sex: 'm',
    neutered: false,
    ageMonths: 75,
    weightKg: 31,
    ownerLabel: 'Tanaka',
    visits: [
      {
        daysAgo: 26,
        heartRateBpm: 120,
        isReviewed: false,
        recordings: [
          { site: 'mitral', preset: 'noise' },
          { site: 'aortic', preset: 'moderate', isAnalyzed: false },
        ],
        clinicianNotes: 'Panting throughout. Try again in a quiet room.',
      },
    ],
  },
];
