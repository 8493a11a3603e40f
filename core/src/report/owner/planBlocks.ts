import { formatDateInOrder } from '../../clinic';
import { html, type Html } from '../../html';
import type { MedicationEntry } from '../../records';
import { joinParts } from '../../summary';
import {
  BODY_FONT_SIZE_PX,
  BODY_LINE_HEIGHT_PX,
  CONTENT_WIDTH_PX,
  type Block,
  type FlowItem,
  type RowSection,
} from '../layout/blocks';
import {
  createBodyRows,
  createCaptionRows,
  createCreditRows,
  createNameValueRow,
  joinBlocks,
} from '../layout/elements';
import { CALENDAR_ICON, MEDICINE_ICON } from '../layout/icons';
import { wrapText } from '../layout/wrapText';
import type { ReportContent } from '../reportContent';
import type { EditableText } from '../reportTexts';

const CARD_PADDING_PX = 32;
/** A card's padding and title. */
const CARD_FRAME_HEIGHT_PX = 38;
const FULL_CARD_WIDTH_PX = CONTENT_WIDTH_PX - CARD_PADDING_PX;
export const NARROW_CARD_WIDTH_PX = 270 - CARD_PADDING_PX;
const WIDE_CARD_WIDTH_PX = 423 - CARD_PADDING_PX;
/** A taller list of medicines leaves its card, so that it can continue on another page. */
const MAX_CARD_HEIGHT_PX = 260;
const MEDICINE_PADDING_PX = 3;
const STEP_BOX = { widthPx: CONTENT_WIDTH_PX - 30, fontSizePx: BODY_FONT_SIZE_PX, isBold: true };
const STEP_GAP_PX = 4;

export function createCard(className: string, icon: Html, title: string, rows: Block[]): Block {
  const body = joinBlocks(rows);
  return {
    markup: html`<div class="card panel ${className}">
      <h2 class="overline">${icon} ${title}</h2>
      <div class="tone-ink">${body.markup}</div>
    </div>`,
    heightPx: CARD_FRAME_HEIGHT_PX + body.heightPx,
  };
}

export function createCardFigure(figure: Html | string): Block {
  return { markup: html`<p class="card-figure">${figure}</p>`, heightPx: 34 };
}

export function arrangeCards(cards: Block[]): Block {
  return {
    markup: html`<div class="cards">${cards.map(({ markup }) => markup)}</div>`,
    heightPx: Math.max(...cards.map(({ heightPx }) => heightPx)),
  };
}

function listConfirmedMedicines({ history }: ReportContent): MedicationEntry[] {
  return history.medications.filter(({ confirmedBy }) => confirmedBy !== null);
}

export function hasMedicineList(content: ReportContent): boolean {
  return listConfirmedMedicines(content).length > 0;
}

export function hasNextCheck({ history }: ReportContent): boolean {
  return history.recheckDueDate !== null || history.awaitingImagingSince !== null;
}

function createMedicineSection(content: ReportContent, widthPx: number): RowSection {
  const { history, settings, isLatestVisit } = content;
  const medicines = listConfirmedMedicines(content);
  const vetNames = joinParts([...new Set(medicines.map((entry) => entry.confirmedByName))], ', ');
  const medicineRows = medicines.map(({ name, dose, stopDate }) => {
    const stopText = stopDate && `stop on ${formatDateInOrder(stopDate, settings.dateOrder)}`;
    return createNameValueRow(
      name,
      joinParts([dose, stopText], '; '),
      widthPx,
      MEDICINE_PADDING_PX,
    );
  });
  const footnote = joinParts(
    [
      `As listed by ${vetNames || 'a vet'}. Ask us before you stop or change one.`,
      medicines.length < history.medications.length &&
        'A vet has yet to confirm the rest of the list. Ask us about any other medicine.',
    ],
    '\n',
  );
  return {
    title: isLatestVisit ? 'Keep giving' : 'Medicines at that visit',
    rows: [...medicineRows, ...createCaptionRows(footnote, widthPx)],
  };
}

function createNextCheckCard(content: ReportContent, isNarrow: boolean): Block {
  const { history, settings, recordDate, isLatestVisit } = content;
  const { recheck, recheckDueDate, awaitingImagingSince } = history;
  const formatDate = (date: string): string =>
    formatDateInOrder(date, settings.dateOrder, 'longDate');
  const isOverdue = recheckDueDate !== null && recheckDueDate < recordDate;
  const details = joinParts(
    [
      isOverdue && `It was due on ${formatDate(recheckDueDate)}.`,
      recheckDueDate !== null &&
        awaitingImagingSince !== null &&
        'A heart scan is still to be done.',
      recheck?.plan && `Plan: ${recheck.plan}`,
      settings.phone ? `To book, call ${settings.phone}.` : 'Contact us to book.',
    ],
    '\n',
  );
  const dueText = recheckDueDate === null ? 'A heart scan' : formatDate(recheckDueDate);
  return createCard(
    isNarrow ? 'narrow' : '',
    CALENDAR_ICON,
    isLatestVisit ? 'Next check' : 'Check planned then',
    [
      createCardFigure(isOverdue ? 'Due now' : dueText),
      ...createBodyRows(details, isNarrow ? NARROW_CARD_WIDTH_PX : FULL_CARD_WIDTH_PX, 'muted'),
    ],
  );
}

/** Returns the medicines that a vet entered or confirmed, and the next check. */
export function listPlanItems(content: ReportContent): FlowItem[] {
  const listCheckCards = (isNarrow: boolean): Block[] =>
    hasNextCheck(content) ? [createNextCheckCard(content, isNarrow)] : [];
  if (!hasMedicineList(content)) return listCheckCards(false);

  const cardWidthPx = hasNextCheck(content) ? WIDE_CARD_WIDTH_PX : FULL_CARD_WIDTH_PX;
  const { title, rows } = createMedicineSection(content, cardWidthPx);
  const cards = arrangeCards([
    createCard('tone-accent', MEDICINE_ICON, title, rows),
    ...listCheckCards(true),
  ]);
  return cards.heightPx <= MAX_CARD_HEIGHT_PX
    ? [cards]
    : [createMedicineSection(content, CONTENT_WIDTH_PX), ...listCheckCards(false)];
}

function createStepRows(step: string, stepNumber: number): Block[] {
  return wrapText(step, STEP_BOX).map(({ text, direction }, lineIndex) => {
    const isFirstLine = lineIndex === 0;
    const titleLength = isFirstLine ? text.indexOf('. ') + 1 : 0;
    const heightPx = BODY_LINE_HEIGHT_PX + (isFirstLine ? STEP_GAP_PX : 0);
    const markup = html`<div class="next-step" style="height: ${heightPx}px">
      ${isFirstLine ? html`<b class="step-number">${stepNumber}</b>` : html`<span></span>`}
      <p class="line" dir="${direction}">
        <b>${text.slice(0, titleLength)}</b>${text.slice(titleLength)}
      </p>
    </div>`;
    return { markup, heightPx };
  });
}

/** Numbers each line of the text, replacing any number or bullet that was typed. */
export function createNextStepsSection(
  content: ReportContent,
  { text, storedText }: EditableText,
): RowSection {
  const steps = text
    .split('\n')
    .map((line) => line.trim().replace(/^(\d{1,2}[.)]|[-•*])\s+/, ''))
    .filter(Boolean);
  const stepRows = steps.flatMap((step, index) => createStepRows(step, index + 1));
  return { title: 'Next steps', rows: [...stepRows, ...createCreditRows(content, storedText)] };
}
