import { html } from '../../html';
import { listGraphedSites } from '../contentSelectors';
import type { ReportAudio } from '../graphs/audioExcerpt';
import { renderGrid, renderTrace } from '../graphs/traceShapes';
import { createSiteTrace, getGraphDurationSec } from '../graphs/traceSource';
import { CONTENT_WIDTH_PX, HEADING_HEIGHT_PX, type Block } from '../layout/blocks';
import { renderHeading, renderSvg } from '../layout/elements';
import type { RecordedSite, ReportContent } from '../reportContent';
import { createBeatComparison } from './beatComparison';

const BORDERS_PX = 2;
const GRAPH_SIZE = { width: CONTENT_WIDTH_PX - BORDERS_PX, height: 168 };
const TRACE_INSET_PX = 12;

function createGraphBlock(site: RecordedSite, audio: ReportAudio): Block {
  const { width, height } = GRAPH_SIZE;
  const durationSec = getGraphDurationSec(site, audio);
  const traceSize = { width, height: height - 2 * TRACE_INSET_PX };
  const trace = createSiteTrace(site, audio, { durationSec }, traceSize);
  const caption = trace.murmurPath
    ? 'A murmur is an extra whoosh in the heartbeat, shown here in amber'
    : 'A few seconds of the recording: the taller the line, the louder the sound';
  const shapes = html`${renderGrid(GRAPH_SIZE)}${renderTrace(trace, TRACE_INSET_PX, 0.7)}`;
  return {
    markup: html`${renderHeading('What we heard', caption)}
      <div class="frame">${renderSvg(width, height, 'Heart sound graph', shapes)}</div>`,
    heightPx: HEADING_HEIGHT_PX + height + BORDERS_PX,
  };
}

/** An ungraded recording is not compared with a normal beat. */
export function createGraphBlocks(content: ReportContent, audio: ReportAudio): Block[] {
  const { patient, result } = content;
  const site = listGraphedSites(content, 'owner').at(0);
  if (site === undefined) return [];

  const graphBlock = createGraphBlock(site, audio);
  return result ? [graphBlock, createBeatComparison(patient.name, site, audio)] : [graphBlock];
}
