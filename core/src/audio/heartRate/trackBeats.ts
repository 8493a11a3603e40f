import { toFrameCount } from './envelope';
import type { Sound } from './findSounds';

/** From S1 to S2: 0.1 s in a puppy, and 0.4 s in a resting person. */
const MIN_SYSTOLE = toFrameCount(0.1);
const MAX_SYSTOLE = toFrameCount(0.4);
const SYSTOLE_CANDIDATE_COUNT = 3;
/** Stands for a heart whose S2 is inaudible or merges with a murmur. */
const NO_SYSTOLE = 0;
/** From S1 to S1: a short cycle at 260 bpm, and a sinus pause. */
const MIN_INTERVAL = toFrameCount(0.21);
const MAX_INTERVAL = toFrameCount(1.9);

/** A beat scores its sounds' strengths less this, so two sounds score more as one beat than two. */
const BEAT_COST = 0.8;
const SINGLE_SOUND_BEAT_COST = 0.5;
const PAIR_BONUS = 0.3;
/** Per unit of log ratio between consecutive intervals. The cap admits abrupt sinus arrhythmia. */
const INTERVAL_CHANGE_COST = 0.4;
const MAX_CHARGED_LOG_RATIO = 0.5;
/** Per frame by which systole is too long for the interval, as when S1 is paired with the next. */
const LONG_SYSTOLE_COST = 0.2;
/** The longest expected systole is BASE_SYSTOLE plus this fraction of the interval. */
const SYSTOLE_PER_INTERVAL = 0.27;
const BASE_SYSTOLE = toFrameCount(0.13);
/** Paths kept for each sound. */
const BEAM_WIDTH = 3;

interface TrackedBeat {
  s1: Sound;
  /** 0 when no sound follows s1 by the track's systole. */
  s2Strength: number;
}

export interface BeatTrack {
  beats: TrackedBeat[];
  /** Frames from S1 to S2. */
  systole: number;
  score: number;
}

interface Path {
  beat: TrackedBeat;
  score: number;
  previousPath: Path | null;
  /** Of the interval that ends at beat; 0 for the first beat. */
  logInterval: number;
}

/** Returns the most frequent distances between sounds. Unlike diastole, systole hardly varies. */
function listSystoleCandidates(sounds: Sound[]): number[] {
  const votes = new Float32Array(MAX_SYSTOLE + 2);
  sounds.forEach((sound, index) => {
    for (let nextIndex = index + 1; nextIndex < sounds.length; nextIndex++) {
      const distance = sounds[nextIndex].frame - sound.frame;
      if (distance > MAX_SYSTOLE + 2) break;
      const weight = sound.strength * sounds[nextIndex].strength;
      for (let offset = -2; offset <= 2; offset++) {
        votes[distance + offset] += weight * (3 - Math.abs(offset));
      }
    }
  });
  return Array.from(votes.keys())
    .slice(MIN_SYSTOLE, MAX_SYSTOLE + 1)
    .filter((distance) => votes[distance] > votes[distance - 1])
    .filter((distance) => votes[distance] >= votes[distance + 1])
    .sort((firstDistance, secondDistance) => votes[secondDistance] - votes[firstDistance])
    .slice(0, SYSTOLE_CANDIDATE_COUNT);
}

function getS2Strength(sounds: Sound[], s1Index: number, systole: number): number {
  const tolerance = toFrameCount(0.04) + 0.08 * systole;
  let s2Strength = 0;
  for (let index = s1Index + 1; index < sounds.length; index++) {
    const relativeError = (sounds[index].frame - sounds[s1Index].frame - systole) / tolerance;
    if (relativeError >= 1) break;
    s2Strength = Math.max(s2Strength, sounds[index].strength * (1 - relativeError ** 2));
  }
  return s2Strength;
}

/** Returns the best continuation to beat of previousPaths, which all end at one earlier beat. */
function extendBestPath(previousPaths: Path[], beat: TrackedBeat, addedScore: number): Path {
  const logInterval = Math.log(beat.s1.frame - previousPaths[0].beat.s1.frame);
  const path: Path = { beat, score: -Infinity, previousPath: null, logInterval };
  for (const previousPath of previousPaths) {
    const logRatio = previousPath.previousPath ? logInterval - previousPath.logInterval : 0;
    const changeCost = INTERVAL_CHANGE_COST * Math.min(Math.abs(logRatio), MAX_CHARGED_LOG_RATIO);
    const score = previousPath.score + addedScore - changeCost;
    if (score > path.score) {
      path.score = score;
      path.previousPath = previousPath;
    }
  }
  return path;
}

/** Keeps the BEAM_WIDTH best paths, in descending order of score. */
function insertIntoBeam(paths: Path[], path: Path): void {
  let index = paths.length;
  while (index > 0 && paths[index - 1].score < path.score) index--;
  paths.splice(index, 0, path);
  if (paths.length > BEAM_WIDTH) paths.pop();
}

/** A beam search for the sequence of beats with the highest score. */
function trackWithSystole(sounds: Sound[], systole: number, beatCost: number): BeatTrack {
  if (sounds.length === 0) return { beats: [], systole, score: 0 };
  const minInterval = Math.max(MIN_INTERVAL, 1.3 * systole + toFrameCount(0.03));
  const pathsBySound: Path[][] = [];
  sounds.forEach((s1, index) => {
    const s2Strength = getS2Strength(sounds, index, systole);
    const beat = { s1, s2Strength };
    const beatScore =
      s1.strength + s2Strength + PAIR_BONUS * Math.min(s1.strength, s2Strength) - beatCost;
    const paths: Path[] = [{ beat, score: beatScore, previousPath: null, logInterval: 0 }];
    for (let previousIndex = index - 1; previousIndex >= 0; previousIndex--) {
      const interval = s1.frame - sounds[previousIndex].frame;
      if (interval > MAX_INTERVAL) break;
      if (interval < minInterval) continue;
      const previousPaths = pathsBySound[previousIndex];
      // Costs only lower this sum, so most predecessors need no further work.
      const maxScore = previousPaths[0].score + beatScore;
      if (paths.length === BEAM_WIDTH && maxScore <= paths[BEAM_WIDTH - 1].score) continue;
      const excessSystole = Math.max(0, systole - BASE_SYSTOLE - SYSTOLE_PER_INTERVAL * interval);
      const addedScore = beatScore - LONG_SYSTOLE_COST * excessSystole;
      insertIntoBeam(paths, extendBestPath(previousPaths, beat, addedScore));
    }
    pathsBySound.push(paths);
  });

  const bestPath = selectHighestScore(pathsBySound.map((paths) => paths[0]));
  const beats: TrackedBeat[] = [];
  for (let path: Path | null = bestPath; path; path = path.previousPath) beats.unshift(path.beat);
  return { beats, systole, score: bestPath.score };
}

function selectHighestScore<Item extends { score: number }>(items: Item[]): Item {
  return items.reduce((bestItem, item) => (item.score > bestItem.score ? item : bestItem));
}

/** Takes each sound for a whole beat. */
export function trackSingleSounds(sounds: Sound[]): BeatTrack {
  return trackWithSystole(sounds, NO_SYSTOLE, SINGLE_SOUND_BEAT_COST);
}

/** Pairs S1 with S2 and assumes no period, so that sinus arrhythmia is counted beat by beat. */
export function trackBeats(sounds: Sound[]): BeatTrack {
  const systoles = [...listSystoleCandidates(sounds), NO_SYSTOLE];
  return selectHighestScore(
    systoles.map((systole) => trackWithSystole(sounds, systole, BEAT_COST)),
  );
}
