import { isDeepStrictEqual } from 'node:util';
import { hasOverride } from '@thrum/core/clinical';
import {
  hasVetOnlyValue,
  VET_ONLY_ANALYSIS_FIELDS,
  type Analysis,
  type User,
} from '@thrum/core/records';
import { assertIsSigner, assertIsVet } from './vetAssertions';

const VET_ONLY_MESSAGE = 'Only a veterinarian can adjust a result.';
const OVERRIDE_FIELDS = VET_ONLY_ANALYSIS_FIELDS.filter((field) => field !== 'retakeConfirmedBy');

function resolveAnalysis(user: User, pushed: Analysis, stored?: Analysis): Analysis {
  const isProtected = hasVetOnlyValue(pushed) || (stored !== undefined && hasVetOnlyValue(stored));
  if (!isProtected || isDeepStrictEqual(pushed, stored)) return pushed;
  assertIsVet(user, VET_ONLY_MESSAGE);

  if (pushed.retakeConfirmedBy !== stored?.retakeConfirmedBy) {
    assertIsSigner(user, pushed.retakeConfirmedBy);
  }
  if (OVERRIDE_FIELDS.every((field) => pushed[field] === stored?.[field])) return pushed;

  assertIsSigner(user, pushed.overriddenBy);
  if (!hasOverride(pushed)) return pushed;
  return {
    ...pushed,
    overriddenBy: user.id,
    overriddenAt: pushed.overriddenAt ?? new Date().toISOString(),
  };
}

/**
 * Returns the analyses to store. Throws RejectedChangeError when staff add, change or omit an
 * analysis that has a vet-only value, or when a vet signs in another name.
 */
export function resolveAnalyses(
  user: User,
  pushedAnalyses: Analysis[],
  storedAnalyses: Analysis[],
): Analysis[] {
  const pushedIds = new Set(pushedAnalyses.map((analysis) => analysis.id));
  const omittedAnalyses = storedAnalyses.filter((analysis) => !pushedIds.has(analysis.id));
  if (omittedAnalyses.some(hasVetOnlyValue)) assertIsVet(user, VET_ONLY_MESSAGE);

  const storedById = new Map(storedAnalyses.map((analysis) => [analysis.id, analysis]));
  return pushedAnalyses.map((pushed) => resolveAnalysis(user, pushed, storedById.get(pushed.id)));
}
