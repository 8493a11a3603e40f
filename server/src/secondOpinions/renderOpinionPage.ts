import { getVisitDate, type SiteAssessment, type Take } from '@thrum/core/assessment';
import { formatDateInOrder, type ResolvedSettings } from '@thrum/core/clinic';
import {
  DISCLAIMER,
  getGradeWord,
  IMAGING_NOTE,
  SITE_LABELS,
  VALIDATION_NOTE,
} from '@thrum/core/clinical';
import { html, type Html } from '@thrum/core/html';
import {
  formatGradeSource,
  formatReview,
  formatSignalment,
  formatSiteResult,
  joinParts,
  listInputLabels,
  listVisitFacts,
  type VisitFact,
  type VisitTextContent,
} from '@thrum/core/summary';
import { createPeaksTrace } from '@thrum/core/waveform';

const TRACE_SIZE = { width: 300, height: 40 };

export interface OpinionContent extends VisitTextContent {
  token: string;
  question: string;
  authorName: string;
  expiresAt: string;
  clinicName: string;
  settings: ResolvedSettings;
}

/** The title names no dog, because link previews and browser histories keep it. */
function renderDocument(subtitle: string, body: Html): string {
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="color-scheme" content="light dark" />
          <meta name="robots" content="noindex, nofollow, noarchive" />
          <title>Second opinion · Thrum</title>
          <link rel="icon" href="../auth/assets/logo.svg" />
          <link rel="stylesheet" href="../auth/assets/tokens.css" />
          <link rel="stylesheet" href="assets/page.css" />
          <script type="module" src="assets/page.js"></script>
        </head>
        <body>
          <header>
            <div class="column">
              <img src="../auth/assets/logo.svg" alt="" width="40" height="40" />
              <p><strong>Second opinion</strong>${subtitle}</p>
            </div>
          </header>
          ${body}
        </body>
      </html>`,
  );
}

export function renderClosedPage(): string {
  return renderDocument(
    'Thrum',
    html`<main class="column closed">
      <h1>This link is no longer open</h1>
      <p>
        It has expired or was withdrawn, or the address is incomplete. Ask the clinic that sent it
        for a new one.
      </p>
    </main>`,
  );
}

function renderPlayer({ recording, analysis, timing, site }: Take, token: string): Html {
  if (recording === null) return html``;
  const trace = createPeaksTrace({
    ...recording,
    size: TRACE_SIZE,
    beats: analysis?.beats,
    murmurTiming: timing,
  });
  return html`<button
      type="button"
      aria-label="Play ${SITE_LABELS[site]}"
      aria-pressed="false"
      data-audio="${token}/${recording.id}"
      disabled
    ></button>
    <svg
      viewBox="0 0 ${TRACE_SIZE.width} ${TRACE_SIZE.height}"
      preserveAspectRatio="none"
      aria-hidden="true"
    >
      <path class="heart" d="${trace.path}" />
      <path class="murmur" d="${trace.murmurPath}" />
    </svg>
    <progress value="0" aria-label="Playback position"></progress>`;
}

function renderTake(take: Take, caption: string, gradeText: string, token: string): Html {
  return html`<li>
    <h3>${SITE_LABELS[take.site]} <span>${caption}</span></h3>
    ${renderPlayer(take, token)}
    <p class="grade ${take.grade ? 'murmur' : ''}">
      ${take.grade !== null && html`<span><b>${take.grade}</b>/6</span>`}${gradeText}
    </p>
    <p class="detail">${take.grade !== null && formatGradeSource(take)}</p>
  </li>`;
}

function renderSite(site: SiteAssessment, { assessment, token }: OpinionContent): Html {
  const { result, pendingRetake, takes, isRadiating } = site;
  const take = result ?? takes.at(0);
  if (take === undefined)
    return html`<li>
      <h3>${SITE_LABELS[site.site]} <span>Not recorded</span></h3>
    </li>`;

  const isLoudest = take.id === assessment.loudestTake?.id && Boolean(take.grade);
  const caption = joinParts([
    isLoudest && 'Loudest',
    isRadiating && 'Probably radiating',
    take.timing !== 'systolic' && take.timing,
  ]);
  return html`${renderTake(take, caption, result === null ? formatSiteResult(site) : getGradeWord(take.grade), token)}
  ${pendingRetake && renderTake(pendingRetake, 'Retake, awaits a vet', getGradeWord(pendingRetake.grade), token)}`;
}

function renderFact({ label, lines, isCaution }: VisitFact): Html {
  return html`<div class="${isCaution ? 'caution' : ''}">
    <dt>${label}</dt>
    <dd>${lines.map((line) => html`<p>${line}</p>`)}</dd>
  </div>`;
}

function renderReplyLine({ authorName, settings: { phone, email } }: OpinionContent): Html {
  const contact = joinParts([phone, email], ' or ');
  return html`<p>Reply to ${authorName}${contact && html` at <strong>${contact}</strong>`}.</p>`;
}

/** Leaves out the owner, all notes and the names of imported files, which can identify an owner. */
export function renderOpinionPage(content: OpinionContent): string {
  const { patient, visit, assessment, members, settings } = content;
  const formatDate = (date: string): string => formatDateInOrder(date, settings.dateOrder);

  return renderDocument(
    content.clinicName,
    html`<main class="column">
        <section class="patient">
          <h1>
            ${patient.name}
            <span
              >${joinParts([patient.practiceId && `ID ${patient.practiceId}`, `Recorded ${formatDate(getVisitDate(visit))}`])}</span
            >
          </h1>
          <p>${formatSignalment(patient, getVisitDate(visit))}</p>
        </section>
        <section class="question">
          <h2>${content.authorName} asks</h2>
          <p>${content.question}</p>
        </section>
        <section>
          <h2>Recordings <span>Best with headphones</span></h2>
          <ul class="card">
            ${assessment.sites.map((site) => renderSite(site, content))}
          </ul>
        </section>
        <section>
          <h2>Findings</h2>
          <dl class="card">${listVisitFacts(assessment, settings).map(renderFact)}</dl>
        </section>
        <section class="notes">
          ${renderReplyLine(content)}
          <p>${formatReview(assessment, members, settings)}.</p>
          <p>${joinParts(listInputLabels(visit.recordings))}</p>
          <p>${IMAGING_NOTE} ${VALIDATION_NOTE}</p>
        </section>
      </main>
      <footer>
        <p class="disclaimer">${DISCLAIMER}</p>
        <p>Private link · <strong>Expires ${formatDate(content.expiresAt)}</strong></p>
      </footer>`,
  );
}
