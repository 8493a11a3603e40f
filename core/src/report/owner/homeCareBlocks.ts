import { addWeeks } from 'date-fns/addWeeks';
import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';
import { MAX_SLEEPING_BREATHS_PER_MINUTE, toCalendarDate } from '../../assessment';
import { formatDateInOrder } from '../../clinic';
import { html } from '../../html';
import { joinParts } from '../../summary';
import { BODY_LINE_HEIGHT_PX, type Block } from '../layout/blocks';
import { createBodyRows, createLineRows, createSectionBlock, joinBlocks } from '../layout/elements';
import { MOON_ICON } from '../layout/icons';
import { formatAddress } from '../layout/pageFrame';
import { findFlag, type ReportContent } from '../reportContent';
import { getInlineName } from './patientName';
import { arrangeCards, createCard, createCardFigure, NARROW_CARD_WIDTH_PX } from './planBlocks';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const WEEK_COUNT = 4;
const TABLE_HEIGHT_PX = 130;
const CONTACT_WIDTH_PX = 225;
/** A longer address is printed only in the header. */
const MAX_ADDRESS_LINE_COUNT = 3;
const PHONE_BOX = { widthPx: CONTACT_WIDTH_PX, fontSizePx: 19, isBold: true };
const PHONE_LINE_HEIGHT_PX = 24;

function createBreathTable({ recordDate, settings }: ReportContent): Block {
  const firstMonday = nextMonday(parseISO(recordDate));
  const rows = Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const weekStart = toCalendarDate(addWeeks(firstMonday, weekIndex));
    return html`<p>${formatDateInOrder(weekStart, settings.dateOrder, 'dayAndMonth')}</p>
      ${WEEKDAYS.map(() => html`<p></p>`)}`;
  });
  const headings = ['Week of', ...WEEKDAYS].map((label) => html`<p class="muted">${label}</p>`);
  return {
    markup: html`<div class="breath-table frame" style="min-height: ${TABLE_HEIGHT_PX}px">
      ${headings}${rows}
    </div>`,
    heightPx: TABLE_HEIGHT_PX,
  };
}

export function createBreathsBlock(content: ReportContent): Block {
  const lastCount = content.assessment.findings.sleepingBreathsPerMinute;
  const instructions = joinParts(
    [
      'Count for a minute during sleep. One rise and fall is one breath.',
      lastCount !== null && `Your last count was ${lastCount}.`,
    ],
    '\n',
  );
  const card = createCard('narrow tone-accent', MOON_ICON, 'Sleeping breaths', [
    createCardFigure(
      html`Up to ${MAX_SLEEPING_BREATHS_PER_MINUTE} <small class="muted">a minute</small>`,
    ),
    ...createBodyRows(instructions, NARROW_CARD_WIDTH_PX),
  ]);
  return createSectionBlock({
    title: `Count ${getInlineName(content.patient.name, 'your dog')}’s sleeping breaths`,
    caption: 'Bring this page to the next check',
    rows: [arrangeCards([card, createBreathTable(content)])],
  });
}

export function createWhenToCallBlock(content: ReportContent): Block {
  const { clinicName, settings } = content;
  const cough = findFlag(content, 'cough') ? 'the cough gets worse' : 'a cough starts';
  const phoneRows = settings.phone
    ? createLineRows(settings.phone, PHONE_BOX, PHONE_LINE_HEIGHT_PX, 'phone')
    : [];
  const address = joinParts([clinicName, formatAddress(settings.address)], '\n');
  const addressRows = createBodyRows(address, CONTACT_WIDTH_PX, 'muted');
  const contact = joinBlocks(
    addressRows.length <= MAX_ADDRESS_LINE_COUNT ? [...phoneRows, ...addressRows] : phoneRows,
  );
  const markup = html`<div class="when-to-call">
    <div>
      <p>If sleeping breaths are repeatedly over ${MAX_SLEEPING_BREATHS_PER_MINUTE} a minute.</p>
      <p>If ${cough}, or your dog tires easily or faints.</p>
      <p><b>Struggling to breathe, collapse or blue gums is an emergency.</b></p>
    </div>
    <div>${contact.markup}</div>
  </div>`;
  const heightPx = Math.max(3 * BODY_LINE_HEIGHT_PX, contact.heightPx);
  return createSectionBlock({ title: 'When to call us', rows: [{ markup, heightPx }] });
}
