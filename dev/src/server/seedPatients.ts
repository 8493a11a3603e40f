import {
  NO_EXAM_FINDINGS,
  SITES,
  type DiagnosisEntry,
  type MedicationEntry,
  type Patient,
  type RecheckEntry,
  type Site,
  type TestEntry,
} from '@thrum/core/records';
import type { HeartbeatPreset } from '../heartbeat';
import type { VisitPlan } from './createSimulatedVisit';

/** Without weightKg, the dog was not weighed. */
export interface SeedVisit extends Omit<VisitPlan, 'date'> {
  daysAgo: number;
  isReviewed?: boolean;
  /** The vet's grade for the first recording. */
  adjustedGrade?: number;
}

/** A diagnosis is confirmed with the test of the same day. */
export type SeedEntry = { daysAgo: number } & (
  | (Pick<TestEntry, 'kind'> & Partial<TestEntry>)
  | Pick<DiagnosisEntry, 'kind' | 'diagnosis' | 'stage'>
  | { kind: 'heart_failure' }
  | Pick<MedicationEntry, 'kind' | 'name' | 'dose'>
  | (Pick<RecheckEntry, 'kind' | 'plan'> & { dueInDays: number; isAwaitingImaging?: boolean })
);

export interface SeedPatient extends Pick<
  Patient,
  'name' | 'practiceId' | 'breed' | 'sex' | 'neutered' | 'weightKg' | 'ownerLabel'
> {
  ageMonths: number;
  notes?: string;
  /** Oldest first. */
  visits: SeedVisit[];
  entries?: SeedEntry[];
}

function planSites(presets: Partial<Record<Site, HeartbeatPreset>>): VisitPlan['recordings'] {
  return SITES.flatMap((site) => (presets[site] ? { site, preset: presets[site] } : []));
}

function planMitral(preset: HeartbeatPreset): VisitPlan['recordings'] {
  return planSites({ mitral: preset });
}

const NORMAL_SITES = {
  mitral: 'normal',
  pulmonic: 'normal',
  aortic: 'normal',
  tricuspid: 'normal',
} as const;

/** Fictional dogs. The presets choose the audio; the analyzer decides the grades. */
export const SEED_PATIENTS: SeedPatient[] = [
  {
    name: 'Rex',
    practiceId: '10517',
    breed: 'Cavalier King Charles Spaniel',
    sex: 'm',
    neutered: true,
    ageMonths: 117,
    weightKg: 9,
    ownerLabel: 'Patel',
    notes: 'Calmest on the floor, with his owner beside him.',
    visits: [
      { daysAgo: 728, weightKg: 8.4, heartRateBpm: 96, recordings: planMitral('normal') },
      { daysAgo: 371, weightKg: 8.7, heartRateBpm: 102, recordings: planMitral('soft') },
      {
        daysAgo: 182,
        weightKg: 8.9,
        heartRateBpm: 106,
        recordings: planSites({ mitral: 'soft', tricuspid: 'normal' }),
      },
      {
        daysAgo: 0,
        weightKg: 9,
        heartRateBpm: 112,
        isReviewed: false,
        recordings: planSites({ ...NORMAL_SITES, mitral: 'moderate', tricuspid: 'soft' }),
        clinicianNotes:
          'Bright, no cough, exercising normally. Louder than six months ago. Echo advised.',
      },
    ],
  },
  {
    name: 'Bella',
    practiceId: '10561',
    breed: 'Labrador Retriever',
    sex: 'f',
    neutered: true,
    ageMonths: 52,
    weightKg: 28.5,
    ownerLabel: 'Okafor',
    visits: [
      { daysAgo: 364, weightKg: 27.2, heartRateBpm: 88, recordings: planMitral('normal') },
      {
        daysAgo: 1,
        weightKg: 28.5,
        heartRateBpm: 92,
        recordings: planSites(NORMAL_SITES),
        clinicianNotes: 'Annual check and booster. No concerns.',
      },
    ],
  },
  {
    name: 'Juno',
    practiceId: '10598',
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
    practiceId: '10126',
    breed: 'Dachshund',
    sex: 'm',
    neutered: true,
    ageMonths: 136,
    weightKg: 7.6,
    ownerLabel: 'Novak',
    visits: [
      { daysAgo: 690, weightKg: 8.3, heartRateBpm: 104, recordings: planMitral('normal') },
      { daysAgo: 335, weightKg: 7.9, heartRateBpm: 108, recordings: planMitral('normal') },
      {
        daysAgo: 4,
        weightKg: 7.6,
        heartRateBpm: 116,
        recordings: planSites({ mitral: 'soft', tricuspid: 'normal' }),
        clinicianNotes: 'New soft murmur, no clinical signs.',
      },
    ],
    entries: [{ kind: 'recheck', daysAgo: 4, dueInDays: 361, plan: 'Listen again at the booster' }],
  },
  {
    name: 'Pippa',
    practiceId: '09652',
    breed: 'Toy Poodle',
    sex: 'f',
    neutered: true,
    ageMonths: 149,
    weightKg: 3.9,
    ownerLabel: 'Reyes',
    visits: [
      { daysAgo: 560, weightKg: 4.2, heartRateBpm: 118, recordings: planMitral('soft') },
      { daysAgo: 203, weightKg: 4.1, heartRateBpm: 124, recordings: planMitral('moderate') },
      {
        daysAgo: 6,
        weightKg: 3.9,
        heartRateBpm: 132,
        adjustedGrade: 4,
        recordings: planSites({ mitral: 'moderate', tricuspid: 'soft' }),
        clinicianNotes: 'Radiates widely, no thrill. Referred for an echocardiogram.',
      },
    ],
    entries: [
      {
        kind: 'recheck',
        daysAgo: 6,
        dueInDays: 15,
        plan: 'Echo with Dr Ruiz',
        isAwaitingImaging: true,
      },
    ],
  },
  {
    name: 'Milo',
    practiceId: '10604',
    breed: 'Border Collie',
    sex: 'm',
    neutered: false,
    ageMonths: 4,
    weightKg: 8.2,
    ownerLabel: 'Lindqvist',
    visits: [
      {
        daysAgo: 12,
        weightKg: 8.2,
        heartRateBpm: 150,
        isReviewed: false,
        recordings: planSites({ ...NORMAL_SITES, pulmonic: 'soft' }),
        clinicianNotes: 'Puppy vaccination. Growing well.',
      },
    ],
    entries: [{ kind: 'recheck', daysAgo: 12, dueInDays: 16, plan: 'Listen at the base again' }],
  },
  {
    name: 'Coco',
    practiceId: '08731',
    breed: 'Chihuahua',
    sex: 'f',
    neutered: true,
    ageMonths: 160,
    weightKg: 2.6,
    ownerLabel: 'Haddad',
    notes: 'Owner counts her sleeping breaths.',
    visits: [
      { daysAgo: 410, weightKg: 3, heartRateBpm: 126, recordings: planMitral('moderate') },
      { daysAgo: 150, weightKg: 2.8, heartRateBpm: 136, recordings: planMitral('loud') },
      {
        daysAgo: 33,
        weightKg: 2.6,
        heartRateBpm: 146,
        recordings: planMitral('loud'),
        findings: {
          ...NO_EXAM_FINDINGS,
          thrills: [{ site: 'mitral', strength: 'palpable' }],
          hasCough: false,
          sleepingBreathsPerMinute: 24,
        },
        clinicianNotes: 'Stable since treatment for pulmonary edema. Recheck in four weeks.',
      },
    ],
    entries: [
      { kind: 'heart_failure', daysAgo: 60 },
      { kind: 'test', daysAgo: 60, vhs: 12.3, vlas: 3.2, note: 'Pulmonary edema.' },
      { kind: 'diagnosis', daysAgo: 60, diagnosis: 'mmvd', stage: 'C' },
      { kind: 'medication', daysAgo: 60, name: 'Furosemide', dose: '5 mg twice daily' },
      { kind: 'medication', daysAgo: 60, name: 'Pimobendan', dose: '0.625 mg twice daily' },
      { kind: 'recheck', daysAgo: 33, dueInDays: -5, plan: 'Kidney values and sleeping breaths' },
    ],
  },
  {
    name: 'Bruno',
    practiceId: '10233',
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
  {
    name: 'Charlie',
    practiceId: '10482',
    breed: 'Cavalier King Charles Spaniel',
    sex: 'm',
    neutered: true,
    ageMonths: 112,
    weightKg: 8.9,
    ownerLabel: 'Whitaker',
    visits: [
      { daysAgo: 545, weightKg: 8.9, heartRateBpm: 98, recordings: planMitral('soft') },
      { daysAgo: 392, heartRateBpm: 100, recordings: planMitral('soft') },
      { daysAgo: 222, weightKg: 9.2, heartRateBpm: 110, recordings: planMitral('moderate') },
      {
        daysAgo: 2,
        weightKg: 9.4,
        heartRateBpm: 114,
        recordings: planSites({ mitral: 'moderate', tricuspid: 'normal' }),
        findings: {
          ...NO_EXAM_FINDINGS,
          thrills: [],
          hasCough: false,
          hasFainting: false,
          sleepingBreathsPerMinute: 18,
        },
        clinicianNotes: 'Doing well on treatment.',
      },
    ],
    entries: [
      { kind: 'test', daysAgo: 180, weightKg: 9.2, laAo: 1.82, lviddCm: 3.6, vhs: 11.4 },
      { kind: 'diagnosis', daysAgo: 180, diagnosis: 'mmvd', stage: 'B2' },
      { kind: 'medication', daysAgo: 180, name: 'Pimobendan', dose: '2.5 mg twice daily' },
      { kind: 'recheck', daysAgo: 2, dueInDays: 179, plan: 'Repeat echo at the recheck' },
    ],
  },
  {
    name: 'Duke',
    practiceId: '10533',
    breed: 'Great Dane',
    sex: 'm',
    neutered: true,
    ageMonths: 88,
    weightKg: 62,
    ownerLabel: 'Brennan',
    visits: [
      {
        daysAgo: 3,
        weightKg: 62,
        heartRateBpm: 173,
        recordings: planMitral('normal'),
        findings: { ...NO_EXAM_FINDINGS, rhythm: 'irregular' },
        clinicianNotes: 'Tires on walks. ECG and echo booked.',
      },
    ],
    entries: [
      { kind: 'recheck', daysAgo: 3, dueInDays: 4, plan: 'ECG and echo', isAwaitingImaging: true },
    ],
  },
];
