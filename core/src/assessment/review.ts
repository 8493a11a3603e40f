import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringify from 'fast-json-stable-stringify';
import type { Signature, Visit } from '../records';
import { getStoredCauseAndStage } from './implicitOverrides';
import {
  assessSites,
  findLoudestTake,
  hasLouderRetake,
  listThrills,
  type SiteAssessment,
} from './sites';
import { getVisitDecisions } from './visitDecisions';

const DIGEST_LENGTH = 24;

export type SignedResult = Omit<Signature, 'contentDigest'>;

function getSiteContent(site: SiteAssessment): unknown {
  const { result } = site;
  return [
    site.site,
    result?.id,
    result?.decisionRecord?.overrideGrade,
    result?.decisionRecord?.overrideGrade ?? result?.analysis?.levineGrade,
    result?.timing,
    hasLouderRetake(site) ? site.pendingRetake?.id : null,
  ];
}

/**
 * Returns a digest of what a review covers. Playback settings and takes that do not count are not
 * content. Stored signatures hold this value, so it must stay the same for existing records: a
 * finding that is null is left out.
 */
export function getContentDigest(visit: Visit): string {
  const sites = assessSites(visit);
  const decisions = getVisitDecisions(visit, sites);
  const findings = { ...visit.findings, thrills: listThrills(visit) };
  const content = [
    visit.patientId,
    Date.parse(visit.date),
    visit.weightKg,
    visit.isWeightMeasured,
    visit.heartFailure,
    visit.clinicianNotes,
    Object.fromEntries(Object.entries(findings).filter(([, value]) => value !== null)),
    sites.filter(({ isRecorded }) => isRecorded).map(getSiteContent),
    decisions.etiology?.value,
    decisions.stage?.value,
    Object.fromEntries(
      visit.reportTexts
        .filter(({ authorRole }) => authorRole === 'staff')
        .map(({ id, text }) => [id, text]),
    ),
  ];
  return bytesToHex(sha256(utf8ToBytes(stringify(content)))).slice(0, DIGEST_LENGTH);
}

/** Returns the sites with each analysis's levineGrade as stored, whatever thrill is entered. */
function assessSitesAsStored(visit: Visit): SiteAssessment[] {
  return assessSites(visit, (levineGrade) => levineGrade);
}

/**
 * Returns what the reviewing vet signed, or null when status is not reviewed. A review that has no
 * signature, as 1.0.0 and API clients write it, covers the values in the stored analyses.
 */
export function getSignedResult(visit: Visit): SignedResult | null {
  const { status, reviewedBy, reviewedAt, signature } = visit;
  if (status !== 'reviewed' || reviewedBy === null || reviewedAt === null) return null;
  if (signature?.signerId === reviewedBy && signature.signedAt === reviewedAt) return signature;

  const sites = assessSitesAsStored(visit);
  const grade = findLoudestTake(sites)?.grade;
  if (grade === undefined) return null;
  const values = { grade, ...getStoredCauseAndStage(sites) };
  return { signerId: reviewedBy, signerName: '', signedAt: reviewedAt, ...values, dogFacts: null };
}

/** Returns the sites with the grades that a review covered, or with today's when there is none. */
export function assessSitesAsSigned(visit: Visit): SiteAssessment[] {
  return getSignedResult(visit)?.dogFacts === null
    ? assessSitesAsStored(visit)
    : assessSites(visit);
}

/** Returns the visit's last signature; for a review that was stored without one, builds it. */
export function getSignature(visit: Visit): Signature | null {
  const signedResult = getSignedResult(visit);
  if (signedResult === null || signedResult === visit.signature) return visit.signature;
  return { ...signedResult, contentDigest: getContentDigest(visit) };
}

/** Returns the visit with signature, and with the status that follows from it and the content. */
export function applySignature(visit: Visit, signature: Signature | null): Visit {
  if (signature !== null && signature.contentDigest === getContentDigest(visit)) {
    const { signerId: reviewedBy, signedAt: reviewedAt } = signature;
    return { ...visit, signature, status: 'reviewed', reviewedBy, reviewedAt };
  }
  const status = findLoudestTake(assessSites(visit)) === null ? 'draft' : 'analyzed';
  return { ...visit, signature, status, reviewedBy: null, reviewedAt: null };
}

/** Returns the visit to store after an edit. It is reviewed while its content is what was signed. */
export function applyVisitEdit(previousVisit: Visit, editedVisit: Visit): Visit {
  return applySignature(editedVisit, getSignature(previousVisit));
}
