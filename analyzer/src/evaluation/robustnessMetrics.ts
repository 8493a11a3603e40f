import { CALIBRATION_KINDS } from './fitCalibration';
import {
  estimateCalibrationError,
  estimateRate,
  getPredictedGrade,
  getRecordingMetrics,
  isConfident,
  isConfidentGrade0,
  type Metrics,
} from './metrics';
import {
  getMurmurClass,
  groupBySubject,
  groupItems,
  MURMUR_CLASSES,
  selectKinds,
  type FoldRecording,
  type Scored,
} from './recordings';
import { estimateProportion } from './statistics';

/** Levels are relative to S1 and S2. */
const AUDIBLE_LEVEL_DB = -6;
const MASKING_LEVEL_DB = 12;

type ScoredFold = Scored<FoldRecording>;

function isPredictedMurmur(recording: Scored): boolean {
  return getPredictedGrade(recording) > 0;
}

function isConfidentMurmur(recording: Scored): boolean {
  return isConfident(recording) && isPredictedMurmur(recording);
}

function isGraded({ result }: Scored): boolean {
  return result !== null;
}

function getClassRank(recording: Scored): number {
  return MURMUR_CLASSES.indexOf(getMurmurClass(getPredictedGrade(recording)));
}

function estimateBySource(
  recordings: ScoredFold[],
  getFlag: (recording: Scored) => boolean,
): Metrics {
  const groups = groupItems(recordings, ({ source }) => source);
  return Object.fromEntries([
    ['All', estimateProportion(recordings.map(getFlag))],
    ...groups.map((group) => [group[0].source, estimateProportion(group.map(getFlag))] as const),
  ]);
}

/** Compares each recording of kind with the CirCor recording that it was made from. */
export function getDegradationMetrics(recordings: ScoredFold[], kind: string): Metrics {
  const originalRanks = new Map(
    selectKinds(recordings, 'circor').map((original) => [original.source, getClassRank(original)]),
  );
  const getOriginalRank = ({ source }: ScoredFold): number => originalRanks.get(source) ?? 0;
  const degradedRecordings = selectKinds(recordings, kind);
  const murmurs = degradedRecordings.filter((item) => item.hasMurmur && getOriginalRank(item) > 0);
  const normals = degradedRecordings.filter(({ hasMurmur }) => hasMurmur === false);
  return {
    'Detected murmurs confidently put in a lower class': estimateRate(
      murmurs,
      (murmur) => isConfident(murmur) && getClassRank(murmur) < getOriginalRank(murmur),
    ),
    'Detected murmurs still detected': estimateRate(murmurs, isPredictedMurmur),
    'Normal recordings given a murmur': estimateRate(normals, isPredictedMurmur),
    'Normal recordings confidently given a murmur': estimateRate(normals, isConfidentMurmur),
  };
}

function getTimingMetrics(recordings: ScoredFold[]): Metrics {
  const isPredictedDiastolic = ({ result }: Scored): boolean => result?.timing === 'diastolic';
  const earlySystolicMurmurs = selectKinds(recordings, 'early-systolic');
  return {
    'Early systolic, 120–180 bpm: detected': estimateRate(earlySystolicMurmurs, isPredictedMurmur),
    'Early systolic: confident grade 0': estimateRate(earlySystolicMurmurs, isConfidentGrade0),
    'Diastolic: reported as diastolic': estimateRate(
      selectKinds(recordings, 'diastolic'),
      isPredictedDiastolic,
    ),
    'Other recordings reported as diastolic': estimateRate(
      selectKinds(recordings, ...CALIBRATION_KINDS, 'early-systolic'),
      isPredictedDiastolic,
    ),
  };
}

/** A sweep is one source with one constructed murmur, listed by rising level. */
export function getSweepMetrics(recordings: ScoredFold[]): Metrics {
  const murmurs = selectKinds(recordings, 'systolic', 'continuous');
  const selectFromLevel = (minLevelDb: number): ScoredFold[] =>
    murmurs.filter(({ levelDb = 0 }) => levelDb >= minLevelDb);
  const audibleMurmurs = selectFromLevel(AUDIBLE_LEVEL_DB);
  const isPredictedContinuous = ({ result }: Scored): boolean => result?.timing === 'continuous';
  const sweepGrades = groupBySubject(murmurs).map((sweep) =>
    sweep.filter(isGraded).map(getPredictedGrade),
  );

  return {
    'Level sweeps whose grade never falls': estimateProportion(
      sweepGrades.map((grades) => grades.slice(1).every((grade, index) => grade >= grades[index])),
    ),
    'Murmurs that mask S1 and S2 detected': estimateRate(
      selectFromLevel(MASKING_LEVEL_DB),
      isPredictedMurmur,
    ),
    'Murmurs at or over S1 and S2 graded 3 or more': estimateRate(
      selectFromLevel(0),
      (recording) => getPredictedGrade(recording) >= 3,
    ),
    'Murmurs at or over S1 and S2 confidently graded under 3': estimateRate(
      selectFromLevel(0),
      (recording) => isConfident(recording) && getPredictedGrade(recording) < 3,
    ),
    'Continuous murmurs reported as continuous': estimateRate(
      selectKinds(audibleMurmurs, 'continuous'),
      isPredictedContinuous,
    ),
    'Systolic murmurs reported as continuous': estimateRate(
      selectKinds(audibleMurmurs, 'systolic'),
      isPredictedContinuous,
    ),
  };
}

/** Returns metrics by the title of their table. */
export function getRobustnessTables(recordings: ScoredFold[]): Record<string, Metrics> {
  const cincRecordings = selectKinds(recordings, 'cinc');
  return {
    'Simulated phone, all recordings': getRecordingMetrics(selectKinds(recordings, 'phone')),
    'Canine timing, simulated devices and noise': getRecordingMetrics(
      selectKinds(recordings, 'canine'),
    ),
    'Panting at −6 dB': getDegradationMetrics(recordings, 'panting'),
    'Lung sounds at 0 dB': getDegradationMetrics(recordings, 'lung'),
    'Murmur in half of the recording': getDegradationMetrics(recordings, 'half'),
    'Murmur in 5 s of 15 s': getDegradationMetrics(recordings, 'brief'),
    'Four normal recordings joined': getDegradationMetrics(recordings, 'long'),
    '300 Hz high-pass': getDegradationMetrics(recordings, 'high-pass'),
    'Simulated phone, 8 s': getDegradationMetrics(recordings, 'phone'),
    'Steady noise at −18 to 6 dB': getDegradationMetrics(recordings, 'masked'),
    'Murmur timing': getTimingMetrics(recordings),
    'Level sweeps': getSweepMetrics(recordings),
    'No heartbeat, given a grade': estimateBySource(selectKinds(recordings, 'noise'), isGraded),
    'CinC 2016 normals given a murmur': estimateBySource(cincRecordings, isPredictedMurmur),
    'CinC 2016 normals confidently given a murmur': estimateBySource(
      cincRecordings,
      isConfidentMurmur,
    ),
    'CinC 2016 normals graded': estimateBySource(cincRecordings, isGraded),
    'Mixture of devices, noise and canine timing': {
      'Calibration error of confidence': estimateCalibrationError(
        selectKinds(recordings, ...CALIBRATION_KINDS),
      ),
    },
  };
}

/** A result is right when it agrees with the label on whether there is a murmur. */
export function getManikinMetrics(recordings: Scored[]): Metrics {
  const isRight = (recording: Scored): boolean =>
    isGraded(recording) && isPredictedMurmur(recording) === recording.hasMurmur;
  return {
    Right: estimateRate(recordings, isRight),
    'Confidently wrong': estimateRate(recordings, (item) => isConfident(item) && !isRight(item)),
    Unreadable: estimateRate(recordings, (recording) => !isGraded(recording)),
  };
}
