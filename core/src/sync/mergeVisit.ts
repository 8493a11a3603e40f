import { applySignature, getContentDigest, getSignature } from '../assessment';
import {
  isLessSevere,
  type Analysis,
  type HeartFailure,
  type Signature,
  type Visit,
} from '../records';
import type { Versions } from './mergeNotes';
import { addReplacedValues, mergeRecord, type MergeContext, type MergeRules } from './mergeRecord';
import {
  applyChanges,
  getValueAtPath,
  isSameValue,
  type Fields,
  type ObjectRules,
} from './recordChanges';
import {
  describeDecisions,
  listRefusedMoves,
  resolveConflictingDecisions,
  separateAuthors,
} from './visitDecisions';

const MINOR_ITEM_FIELDS = ['gain', 'filterMode', 'noiseCancel', 'isSetAside', 'overriddenBy'];

/** Grade, cause and stage are not linked: each is a decision of its own. */
const DECISION_RULES: ObjectRules = {
  linkedFields: [['overriddenBy', 'overriddenAt', 'isOverrideExplicit']],
};

export const VISIT_MERGE_RULES: MergeRules<Visit> = {
  notesField: 'clinicianNotes',
  derivedFields: ['edits', 'status', 'reviewedBy', 'reviewedAt'],
  linkedFields: [
    ['weightKg', 'isWeightMeasured'],
    ['date', 'utcOffsetMinutes'],
  ],
  objects: { findings: {} },
  lists: {
    recordings: () => ({}),
    analyses: () => DECISION_RULES,
    gradesByEar: () => DECISION_RULES,
    reportTexts: () => ({
      linkedFields: [['text', 'authorId', 'authorName', 'authorRole', 'writtenAt', 'resultDigest']],
    }),
    replacedValues: () => ({}),
  },

  isMinorChange: ({ path, values }) =>
    path[0] === 'replacedValues' ||
    MINOR_ITEM_FIELDS.includes(path[2]) ||
    // Editing the findings moves every recording's thrill there.
    (path[2] === 'precordialThrill' && values.precordialThrill === 'none'),

  getOwnerKey({ path }, visit) {
    const itemPath = path.slice(0, 2);
    if (path[0] !== 'analyses') return itemPath.join('/');
    return `recordings/${(getValueAtPath(visit, itemPath) as Analysis).recordingId}`;
  },

  getOrphanedChange({ path }, visit) {
    const itemPath = path.slice(0, 2);
    if (path[0] === 'recordings') return null;
    if (path[0] !== 'reportTexts') return describeDecisions(visit, itemPath);
    return { type: 'add', path: itemPath, values: getValueAtPath(visit, itemPath) as Fields };
  },

  isForbiddenChange: ({ path, values }, visit) =>
    values.authorRole === 'staff' &&
    getValueAtPath(visit, [...path.slice(0, 2), 'authorRole']) === 'vet',
  isRemotePreferred({ path, values }, { values: remoteValues }) {
    // Lowering heart failure takes a vet who has seen the higher value.
    return (
      path[0] === 'heartFailure' &&
      isLessSevere(values.heartFailure as HeartFailure, remoteValues.heartFailure as HeartFailure)
    );
  },
};

/** Removes the analyses whose recording is not in the visit. */
export function omitDetachedAnalyses(visit: Visit): Visit {
  const recordingIds = new Set(visit.recordings.map(({ id }) => id));
  const analyses = visit.analyses.filter(({ recordingId }) => recordingIds.has(recordingId));
  return { ...visit, analyses };
}

/** Prefers a signature that covers mergedVisit, and of two new ones that do, the first pushed. */
function selectSignature(mergedVisit: Visit, versions: Versions<Visit>): Signature | null {
  const [base, localSignature, remoteSignature] = [
    versions.base,
    versions.local,
    versions.remote,
  ].map(getSignature);
  if (isSameValue(localSignature, base)) return remoteSignature;
  const candidates = isSameValue(remoteSignature, base)
    ? [localSignature, remoteSignature]
    : [remoteSignature, localSignature];
  const digest = getContentDigest(mergedVisit);
  return candidates.find((signature) => signature?.contentDigest === digest) ?? candidates[0];
}

export function mergeVisit(inputVersions: Versions<Visit>, context: MergeContext): Visit {
  const { authorName, now, createId } = context;
  const versions = { ...inputVersions, local: separateAuthors(inputVersions, createId) };
  const { base } = versions;
  const refusedMoves = listRefusedMoves(versions);
  const localVisit = applyChanges(
    { ...versions.local, signature: base.signature },
    refusedMoves.map((move) => ({ ...move, values: { site: getValueAtPath(base, move.path) } })),
  );
  const mergedFields = addReplacedValues(
    omitDetachedAnalyses(
      mergeRecord({ ...versions, local: localVisit }, VISIT_MERGE_RULES, context),
    ),
    refusedMoves.map((move) => ({ ...move, authorName, writtenAt: now.toISOString() })),
    createId,
  );
  const visit = resolveConflictingDecisions(mergedFields, versions, createId);
  return applySignature(visit, selectSignature(visit, versions));
}
