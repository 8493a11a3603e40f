import { isPuppy } from '../clinical/age';
import { SITE_LABELS } from '../clinical/labels';
import type { DogFacts, ExamFindings, Rhythm } from '../records';
import { getStageHeartFailure } from './cardiacEntries';
import type { CardiacHistory } from './cardiacHistory';
import type { CauseAndStage } from './causeAndStage';
import { isHeartDisease } from './etiologyTable';
import { BASE_SITES, hasLouderRetake, type SiteAssessment } from './sites';
import { isLargeDog } from './stageTable';
import { MAX_AUDIBLE_GRADE, type Take, type TakeStatus } from './takes';

const SLOW_RATE_BPM = 60;
const FAST_RATE_BPM = { adult: 180, largeDog: 160, youngPuppy: 220 };
const YOUNG_PUPPY_LIMIT_YEARS = 0.5;
export const MAX_SLEEPING_BREATHS_PER_MINUTE = 30;

export type FlagKind = 'rate' | 'rhythm' | 'exam' | 'history' | 'incomplete';

const RECORD_AGAIN = 'Record this site again, or grade it by ear.';
const FULL_EXAM = 'Look for its cause; imaging may be needed.';

/** Each flag's kind and what to do next, most urgent first. */
const FLAG_RULES = {
  heart_failure: ['history', 'Follow the treatment plan, and count sleeping breaths.'],
  fast_rate: ['rate', 'Count again when the dog is calm. An ECG is advised if it persists.'],
  slow_rate: ['rate', 'Count again after gentle exercise. An ECG is advised if it persists.'],
  irregular_rhythm: ['rhythm', 'An ECG is advised. Sound alone cannot name the rhythm.'],
  fainting: ['exam', 'An ECG and echocardiography are advised.'],
  thrill: ['exam', 'A thrill goes with a loud murmur. Listen at this site again.'],
  gallop: ['exam', 'Echocardiography is advised.'],
  pulse_deficit: ['exam', 'An ECG is advised.'],
  sleeping_breaths: ['exam', 'Count again during sleep. Chest X-rays are advised if it persists.'],
  cough: ['exam', FULL_EXAM],
  future_visit: ['incomplete', 'Correct that visit’s date, or this phone’s clock.'],
  louder_retake: ['incomplete', 'A vet chooses which recording counts.'],
  ungraded_site: ['incomplete', RECORD_AGAIN],
  unanalyzed_site: ['incomplete', 'Analyze this recording, or grade it by ear.'],
  low_confidence: ['incomplete', RECORD_AGAIN],
  base_not_assessed: ['incomplete', 'Listen at the base, where a puppy’s murmur is often loudest.'],
  mitral_not_assessed: ['incomplete', 'Listen at the mitral site.'],
  heart_disease: ['history', 'Follow the recheck plan, whatever today’s grade.'],
  medication: ['history', 'Treatment can change what is heard. Follow the recheck plan.'],
} as const satisfies Record<string, [FlagKind, advice: string]>;

export type FlagCode = keyof typeof FLAG_RULES;

export interface Flag {
  code: FlagCode;
  kind: FlagKind;
  label: string;
  advice: string;
}

type Condition = [isRaised: boolean | null, FlagCode, label: string];

const UNGRADED_SITE_FLAGS: Partial<Record<TakeStatus | 'not_recorded', [FlagCode, string]>> = {
  too_short: ['ungraded_site', 'too short'],
  unreadable: ['ungraded_site', 'unreadable'],
  not_analyzed: ['unanalyzed_site', 'not analyzed'],
  pending: ['unanalyzed_site', 'not analyzed'],
  failed: ['unanalyzed_site', 'not analyzed'],
};

function createFlags(conditions: Condition[]): Flag[] {
  return conditions
    .filter(([isRaised]) => isRaised)
    .map(([, code, label]) => ({
      code,
      kind: FLAG_RULES[code][0],
      label,
      advice: FLAG_RULES[code][1],
    }));
}

/** Orders the most urgent first. */
export function sortFlags(flags: Flag[]): Flag[] {
  const codes = Object.keys(FLAG_RULES);
  return [...flags].sort((a, b) => codes.indexOf(a.code) - codes.indexOf(b.code));
}

type DogSize = Pick<DogFacts, 'ageYears' | 'weightKg'>;

function getFastRateBpm({ ageYears, weightKg }: DogSize): number {
  if (ageYears !== null && ageYears < YOUNG_PUPPY_LIMIT_YEARS) return FAST_RATE_BPM.youngPuppy;
  return isLargeDog(weightKg) ? FAST_RATE_BPM.largeDog : FAST_RATE_BPM.adult;
}

/** Returns the rate that raises a flag, or else the first one. */
export function selectHeartRate(takes: Take[], dog: DogSize): number | null {
  const rates = takes.flatMap(({ heartRateBpm }) => heartRateBpm ?? []);
  return (
    rates.find((rate) => rate > getFastRateBpm(dog)) ??
    rates.find((rate) => rate < SLOW_RATE_BPM) ??
    rates.at(0) ??
    null
  );
}

export function listRateAndRhythmFlags(
  heartRateBpm: number | null,
  rhythm: Rhythm | null,
  dog: DogSize,
): Flag[] {
  return createFlags([
    [heartRateBpm !== null && heartRateBpm > getFastRateBpm(dog), 'fast_rate', 'Fast rate'],
    [heartRateBpm !== null && heartRateBpm < SLOW_RATE_BPM, 'slow_rate', 'Slow rate'],
    [rhythm === 'irregular', 'irregular_rhythm', 'Irregular rhythm'],
  ]);
}

export function listFindingFlags(findings: ExamFindings): Flag[] {
  const breathCount = findings.sleepingBreathsPerMinute ?? 0;
  return createFlags([
    [findings.hasFainting, 'fainting', 'Fainting'],
    [findings.hasGallop, 'gallop', 'Gallop'],
    [findings.hasPulseDeficit, 'pulse_deficit', 'Pulse deficit'],
    [
      breathCount > MAX_SLEEPING_BREATHS_PER_MINUTE,
      'sleeping_breaths',
      `${breathCount} sleeping breaths a minute`,
    ],
    [findings.hasCough, 'cough', 'Cough'],
  ]);
}

export function listSiteFlags(site: SiteAssessment): Flag[] {
  const { result, pendingRetake, thrill } = site;
  const name = SITE_LABELS[site.site];
  const [ungradedCode, ungradedText] = UNGRADED_SITE_FLAGS[site.status] ?? [];
  return createFlags([
    [
      thrill !== null && (result?.grade ?? 0) <= MAX_AUDIBLE_GRADE,
      'thrill',
      `Thrill at ${name.toLowerCase()}`,
    ],
    [
      hasLouderRetake(site),
      'louder_retake',
      `${name} retake of ${pendingRetake?.grade}/6 awaits a vet`,
    ],
    [ungradedCode !== undefined, ungradedCode ?? 'ungraded_site', `${name} ${ungradedText}`],
    [result?.isLowConfidence ?? false, 'low_confidence', `Low confidence at ${name.toLowerCase()}`],
  ]);
}

/** A site that was recorded but has no grade has its own flag. */
export function listCoverageFlags(sites: SiteAssessment[], ageYears: number | null): Flag[] {
  const isMitralMissing = sites.some(({ site, takes }) => site === 'mitral' && takes.length === 0);
  const isBaseGraded = sites.some(
    ({ site, result }) => BASE_SITES.includes(site) && result !== null,
  );
  return createFlags([
    [isPuppy(ageYears) && !isBaseGraded, 'base_not_assessed', 'Base not assessed'],
    [isMitralMissing, 'mitral_not_assessed', 'Mitral not assessed'],
  ]);
}

/** The true order of a dog's visits is unknown while one is dated in the future. */
export function listDateFlags(futureVisitCount: number): Flag[] {
  return createFlags([[futureVisitCount > 0, 'future_visit', 'Visit dated in the future']]);
}

/**
 * Even with no entry, stage C or D implies heart failure. At grade 0, where only a vet can have set
 * them, a stage or a pathological cause implies heart disease.
 */
export function listHistoryFlags(
  { heartFailure, diagnoses, medications }: CardiacHistory,
  { etiology, stage }: CauseAndStage,
  grade: number | null,
): Flag[] {
  const statuses = [
    heartFailure?.status,
    getStageHeartFailure(stage.value),
    ...diagnoses.map((entry) => getStageHeartFailure(entry.stage)),
  ];
  const isRefractory = statuses.includes('refractory');
  const hasDisease = diagnoses.some(({ diagnosis }) => isHeartDisease(diagnosis));
  const isPathological = etiology.value !== 'unknown' && etiology.value !== 'flow_innocent';
  return createFlags([
    [
      isRefractory || statuses.includes('current_or_past'),
      'heart_failure',
      isRefractory ? 'Refractory heart failure' : 'Heart failure',
    ],
    [
      hasDisease || (grade === 0 && (isPathological || stage.value !== 'indeterminate')),
      'heart_disease',
      'Known heart disease',
    ],
    [medications.length > 0, 'medication', 'On heart medication'],
  ]);
}

/** Returns the label of the most urgent flag, joining a rate with an irregular rhythm. */
export function getFlagHeadline(flags: Flag[]): string | null {
  const [firstFlag, secondFlag] = flags;
  if (firstFlag === undefined) return null;
  if (firstFlag.kind !== 'rate' || secondFlag?.kind !== 'rhythm') return firstFlag.label;
  return `${firstFlag.code === 'fast_rate' ? 'Fast' : 'Slow'}, irregular rhythm`;
}
