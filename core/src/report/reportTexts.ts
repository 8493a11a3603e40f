import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { ReportTemplate, ReportText, User, Visit } from '../records';
import { suggestColleagueSummary } from './colleague/colleagueSummary';
import { suggestNextSteps, suggestOwnerSummary } from './owner/ownerWording';
import type { ReportContent } from './reportContent';

const TEXT_SUGGESTIONS = {
  'owner-summary': suggestOwnerSummary,
  'owner-next-steps': suggestNextSteps,
  'colleague-summary': suggestColleagueSummary,
};
export type ReportTextId = keyof typeof TEXT_SUGGESTIONS;

/** The first id of each template is its summary. */
export const TEMPLATE_TEXT_IDS: Record<ReportTemplate, ReportTextId[]> = {
  owner: ['owner-summary', 'owner-next-steps'],
  colleague: ['colleague-summary'],
};

/** A part of a report that users can rewrite. No caveat is part of one. */
export interface EditableText {
  id: ReportTextId;
  text: string;
  suggestedText: string;
  /** Null when text is the suggestion. */
  storedText: ReportText | null;
  /** Identifies the current result and record. */
  resultDigest: string;
  /** True when the result or the record changed after storedText was written. */
  needsCheck: boolean;
}

export function getDigest(values: unknown[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(values))));
}

function getResultDigest({ assessment, etiology, stage, flags, history }: ReportContent): string {
  return getDigest([
    assessment.grade,
    etiology.label,
    stage.label,
    flags.map(({ label }) => label),
    history.diagnoses.map(({ diagnosis }) => diagnosis),
    history.medications.map(({ name, dose }) => [name, dose]),
  ]);
}

export function getEditableText(content: ReportContent, id: ReportTextId): EditableText {
  const storedText = content.visit.reportTexts.find((text) => text.id === id) ?? null;
  const suggestedText = TEXT_SUGGESTIONS[id](content);
  const resultDigest = getResultDigest(content);
  return {
    id,
    text: storedText?.text ?? suggestedText,
    suggestedText,
    storedText,
    resultDigest,
    needsCheck: (storedText?.resultDigest ?? resultDigest) !== resultDigest,
  };
}

/** A review does not cover a vet's text, so staff could otherwise remove it from a signed report. */
export function canReplaceText(storedText: ReportText | null, user: Pick<User, 'role'>): boolean {
  return storedText?.authorRole !== 'vet' || user.role === 'vet';
}

interface TextEdit {
  id: ReportTextId;
  text: string;
  author: Pick<User, 'id' | 'displayName' | 'role'>;
  writtenAt: string;
}

/**
 * Returns visit with text credited to author. Empty or suggested text restores the suggestion, and
 * another member's unchanged text keeps its author. content is what author saw while writing.
 */
export function writeReportText(
  visit: Visit,
  content: ReportContent,
  { id, text, author, writtenAt }: TextEdit,
): Visit {
  const storedText = visit.reportTexts.find((reportText) => reportText.id === id) ?? null;
  if (!canReplaceText(storedText, author)) return visit;
  const otherTexts = visit.reportTexts.filter((reportText) => reportText !== storedText);
  if (text === '' || text === TEXT_SUGGESTIONS[id](content)) {
    return { ...visit, reportTexts: otherTexts };
  }
  if (storedText?.text === text && storedText.authorId !== author.id) return visit;
  const reportText = {
    id,
    text,
    authorId: author.id,
    authorName: author.displayName,
    authorRole: author.role,
    writtenAt,
    resultDigest: getResultDigest(content),
  };
  return { ...visit, reportTexts: [...otherTexts, reportText] };
}
