import type { SiteAssessment, Take } from '../assessment';
import type { Recording, ReportTemplate } from '../records';
import { listInputLabels } from '../summary';
import type { ReportContent } from './reportContent';

const MAX_INPUT_LABEL_LENGTH = 60;

export type RecordedTake = Take & { recording: Recording };

export function isRecorded(take: Take | null | undefined): take is RecordedTake {
  return Boolean(take?.recording);
}

/** Returns the take that counts at the site, or else its newest. */
export function getReportedTake({ result, takes }: SiteAssessment): Take | undefined {
  return result ?? takes.at(0);
}

/** Returns the takes that template draws. An owner sees only the one that gave the grade. */
export function listGraphedTakes(
  { assessment }: ReportContent,
  template: ReportTemplate,
): RecordedTake[] {
  const takes = assessment.sites.map(getReportedTake).filter(isRecorded);
  if (template === 'colleague') return takes;
  const { loudestTake } = assessment;
  return loudestTake === null ? takes.slice(0, 1) : takes.filter(({ id }) => id === loudestTake.id);
}

/** Returns the distinct inputs, which reveal simulated recordings. It names no file. */
export function formatInputs(content: ReportContent): string {
  const recordings = listGraphedTakes(content, 'colleague').map(({ recording }) => recording);
  return listInputLabels(recordings)
    .map((label) => [...label].slice(0, MAX_INPUT_LABEL_LENGTH).join(''))
    .join(', ');
}

/** Returns a key that changes when the graphs of template need other audio. */
export function getAudioKey(content: ReportContent, template: ReportTemplate): string {
  return listGraphedTakes(content, template)
    .map(({ recording, analysis }) => [
      recording.id,
      recording.filterMode,
      recording.noiseCancel,
      analysis?.beats.length,
    ])
    .join(';');
}
