import { html, type Html } from '../../html';
import type { MurmurTiming } from '../../records';
import { createTrace, type Size, type Trace } from '../../waveform';
import type { ReportAudio } from '../graphs/audioExcerpt';
import { renderTrace } from '../graphs/traceShapes';
import { createTakeTrace } from '../graphs/traceSource';
import type { Block } from '../layout/blocks';
import { renderSvg } from '../layout/elements';
import { PALETTE } from '../layout/palette';
import type { RecordedTake } from '../reportTakes';
import { getInlineName, insertName } from './patientName';
import { synthesizeNormalHeartbeat } from '../../audio';

const NORMAL_RATE_BPM = 110;
const NORMAL_DURATION_SEC = 1.05;

/** Returns an illustration of two beats without a murmur. It comes from no recording. */
function createNormalBeatTrace(size: Size): Trace {
  const { beats, ...audio } = synthesizeNormalHeartbeat(NORMAL_RATE_BPM, NORMAL_DURATION_SEC);
  return createTrace({ audio, window: { startSec: 0, endSec: NORMAL_DURATION_SEC }, size, beats });
}

const TRACE_SIZE = { width: 312, height: 72 };
const LABEL_HEIGHT_PX = 22;
const FIGURE_HEIGHT_PX = TRACE_SIZE.height + 2 * LABEL_HEIGHT_PX;
const CARD_HEIGHT_PX = FIGURE_HEIGHT_PX + 64;
const SOUND_WORDS = { S1: 'lub', S2: 'dub' };
const LABEL_CHARACTER_WIDTH_PX = 8;

const MURMUR_DESCRIPTIONS: Record<MurmurTiming, string> = {
  systolic: 'A whoosh fills the gap between them.',
  diastolic: 'A whoosh follows the second sound.',
  continuous: 'A whoosh runs through the whole beat.',
};

interface BeatCard {
  title: Html;
  dotColor: string;
  trace: Trace;
  gapLabels: Html[];
  description: string;
}

/** Omits a label that the edge of the figure would cut. */
function renderLabel(text: string, x: number, y: number, className: string): Html {
  const marginPx = (text.length * LABEL_CHARACTER_WIDTH_PX) / 2;
  const isInside = x >= marginPx && x <= TRACE_SIZE.width - marginPx;
  return html`${isInside && html`<text class="${className}" x="${x}" y="${y}">${text}</text>`}`;
}

function renderGapLabel(text: string, x: number, className: string): Html {
  return renderLabel(text, x, FIGURE_HEIGHT_PX - 7, className);
}

function renderCard({ title, dotColor, trace, gapLabels, description }: BeatCard): Html {
  const bands = trace.murmurBands.map(
    ({ x, width }) =>
      html`<rect
        x="${x}"
        y="${LABEL_HEIGHT_PX}"
        width="${width}"
        height="${TRACE_SIZE.height}"
        rx="5"
      />`,
  );
  const soundLabels = trace.soundMarkers.map(({ sound, x }) =>
    renderLabel(SOUND_WORDS[sound], x, LABEL_HEIGHT_PX - 5, 'muted'),
  );
  const shapes = html`<g fill="${PALETTE.murmurBand}">${bands}</g>
    ${renderTrace(trace, LABEL_HEIGHT_PX, 1.4)}${soundLabels}${gapLabels}`;
  return html`<div class="beat-card frame">
    <h3><span class="dot" style="background: ${dotColor}"></span> ${title}</h3>
    ${renderSvg(TRACE_SIZE.width, FIGURE_HEIGHT_PX, description, shapes)}
    <p class="muted">${description}</p>
  </div>`;
}

function renderNormalCard(): Html {
  const trace = createNormalBeatTrace(TRACE_SIZE);
  const gapLabels = trace.soundMarkers.flatMap(({ sound, x }, index, markers) =>
    sound === 'S2' ? renderGapLabel('quiet', (markers[index - 1].x + x) / 2, 'tone-accent') : [],
  );
  return renderCard({
    title: html`A normal heartbeat <span class="illustration-label caption">Illustration</span>`,
    dotColor: PALETTE.accent,
    trace,
    gapLabels,
    description: 'Two clear sounds with quiet between.',
  });
}

function describeBeat({ timing }: RecordedTake, trace: Trace): string {
  if (timing === null) return 'We heard no whoosh between the sounds.';
  if (trace.murmurBands.length === 0) return 'The murmur is not marked in this picture.';
  return MURMUR_DESCRIPTIONS[timing];
}

function renderMurmurLabels({ timing }: RecordedTake, { murmurBands }: Trace): Html[] {
  const isContinuous = timing === 'continuous' && murmurBands.length > 0;
  const bands = isContinuous ? [{ x: 0, width: TRACE_SIZE.width }] : murmurBands;
  return bands.map(({ x, width }) => renderGapLabel('murmur', x + width / 2, 'tone-murmur'));
}

export function createBeatComparison(
  patientName: string,
  take: RecordedTake,
  audio: ReportAudio,
): Block {
  const trace = createTakeTrace(take, audio, { beatCount: 2 }, TRACE_SIZE);
  const patientCard = renderCard({
    title: insertName('{name}’s heartbeat', getInlineName(patientName, 'Your dog')),
    dotColor: take.timing === null ? PALETTE.clear : PALETTE.murmur,
    trace,
    gapLabels: renderMurmurLabels(take, trace),
    description: describeBeat(take, trace),
  });
  return {
    markup: html`<div class="beat-cards">${renderNormalCard()}${patientCard}</div>`,
    heightPx: CARD_HEIGHT_PX,
  };
}
