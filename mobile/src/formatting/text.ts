import { getGradeWord } from '@thrum/core/clinical';
import { MAX_LEVINE_GRADE, type Patient } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';

/** singularNoun must form its plural with "s". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Replaces each space that is not beside a middle dot, so that a line breaks only between details. */
export function preventBreaksInDetails(text: string): string {
  return text
    .split(' · ')
    .map((detail) => detail.replace(/ /g, '\u00A0'))
    .join(' · ');
}

const HONORIFIC_PATTERN = /^(dr|prof|mr|mrs|ms|mx)\.?\s+/i;

/** Returns a person's first and last initials, without an honorific. */
export function getInitials(name: string): string {
  const initials = name
    .replace(HONORIFIC_PATTERN, '')
    .trim()
    .split(/\s+/)
    .map(([firstCharacter = '']) => firstCharacter.toUpperCase());
  return initials.length === 1 ? initials[0] : `${initials[0]}${initials.at(-1)}`;
}

/** Returns the accessibility label of a grade: "Grade 3 of 6, Moderate", or "No grade". */
export function describeGrade(grade: number | null): string {
  const word = getGradeWord(grade);
  return grade === null ? word : `Grade ${grade} of ${MAX_LEVINE_GRADE}, ${word}`;
}

const MAX_CHARACTER_COUNT = 14;

/** Shortens a name, so that the site or date after it still fits in a navigation bar. */
export function abbreviateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_CHARACTER_COUNT) return name;
  return `${characters
    .slice(0, MAX_CHARACTER_COUNT - 1)
    .join('')
    .trimEnd()}…`;
}

/** Identifies a dog in a navigation bar: "Rex · ID 10517". */
export function formatPatientLabel({
  name,
  practiceId,
}: Pick<Patient, 'name' | 'practiceId'>): string {
  return joinParts([abbreviateName(name), practiceId && `ID ${abbreviateName(practiceId)}`]);
}

/** Rounds down to a tenth, so that a recording too short to analyze never reads as "5 s". */
export function formatLength(durationSec: number): string {
  return `${Math.floor(Math.round(durationSec * 10_000) / 1000) / 10} s`;
}
