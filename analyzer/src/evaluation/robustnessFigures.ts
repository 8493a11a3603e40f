import { MAX_LOW_CONFIDENCE } from '../grading';
import { estimateRate, getCalledGrade, type Figures } from './figures';
import type { CincRecording, ConstructedRecording } from './publicData';
import { groupBySubject, groupItems, type Scored } from './recordings';
import { estimateProportion } from './statistics';

/** Levels are relative to S1 and S2. */
const AUDIBLE_LEVEL_DB = -6;
const BURYING_LEVEL_DB = 12;

export function isCalledMurmur(recording: Scored): boolean {
  return getCalledGrade(recording) > 0;
}

export function isUnreadable({ result }: Scored): boolean {
  return result === null;
}

export function estimateBySource(
  recordings: Scored<CincRecording | ConstructedRecording>[],
  getFlag: (recording: Scored) => boolean,
): Figures {
  const groups = groupItems(recordings, ({ source }) => source);
  return Object.fromEntries(
    groups.map((group) => [group[0].source, estimateProportion(group.map(getFlag))]),
  );
}

export function getNoiseFigures(recordings: Scored<ConstructedRecording>[]): Figures {
  const noises = recordings.filter(({ kind }) => kind === 'noise');
  const unseenNoises = noises.filter(({ source }) => source.startsWith('recorded '));
  const generatedNoises = noises.filter((noise) => !unseenNoises.includes(noise));
  return {
    'Recorded sounds of unseen classes': estimateRate(unseenNoises, isUnreadable),
    'Generators also used in training': estimateRate(generatedNoises, isUnreadable),
    ...estimateBySource(noises, isUnreadable),
  };
}

/** The murmurs are real ones of grade 2 or more, under steady noise. */
export function getMaskingFigures(recordings: Scored<ConstructedRecording>[]): Figures {
  const murmurs = recordings.filter(({ kind }) => kind === 'masked');
  return {
    Detected: estimateRate(murmurs, isCalledMurmur),
    'Called absent with no warning': estimateRate(
      murmurs,
      ({ result }) => result?.grade === 0 && result.confidence > MAX_LOW_CONFIDENCE,
    ),
  };
}

/** A sweep is one source with one constructed murmur, listed by rising level. */
export function getSweepFigures(recordings: Scored<ConstructedRecording>[]): Figures {
  const murmurs = recordings.filter(({ kind }) => kind === 'systolic' || kind === 'continuous');
  const audibleMurmurs = murmurs.filter(({ levelDb }) => levelDb >= AUDIBLE_LEVEL_DB);
  const continuousMurmurs = audibleMurmurs.filter(({ kind }) => kind === 'continuous');
  const isCalledContinuous = ({ result }: Scored): boolean => result?.timing === 'continuous';
  const sweepGrades = groupBySubject(murmurs).map((sweep) => sweep.map(getCalledGrade));

  return {
    'Level sweeps whose grade never falls': estimateProportion(
      sweepGrades.map((grades) => grades.slice(1).every((grade, index) => grade >= grades[index])),
    ),
    'Murmurs that bury S1 and S2 detected': estimateRate(
      murmurs.filter(({ levelDb }) => levelDb >= BURYING_LEVEL_DB),
      isCalledMurmur,
    ),
    'Murmurs at or over S1 and S2 graded 3 or more': estimateRate(
      murmurs.filter(({ levelDb }) => levelDb >= 0),
      (recording) => getCalledGrade(recording) >= 3,
    ),
    'Continuous murmurs detected': estimateRate(continuousMurmurs, isCalledMurmur),
    'Continuous murmurs called continuous': estimateRate(continuousMurmurs, isCalledContinuous),
    'Systolic murmurs called continuous': estimateRate(
      audibleMurmurs.filter(({ kind }) => kind === 'systolic'),
      isCalledContinuous,
    ),
  };
}
