import { formatDateInOrder, type DateOrder } from '../clinic';
import { findHeadingAgeUnit, findHeadingWeightUnit } from './cellValues';
import { DATE_ORDERS, readDateInEachOrder } from './dates';
import { getWeightText, isBareNumber, quoteCell, type RowTexts } from './readRow';
import type { TableRow } from './readTable';

/** What the user has said about the things that a file leaves ambiguous. */
export interface ImportAnswers {
  firstRow?: 'headings' | 'patient';
  weightUnit?: 'kg' | 'lb';
  ageUnit?: 'years' | 'months' | 'weeks';
  species?: 'dogs' | 'mixed';
  dateOrder?: DateOrder;
  sameName?: 'same' | 'different';
  otherName?: 'rename' | 'skip';
}

export interface ImportQuestion {
  title: string;
  details: string;
  options: { label: string; answer: ImportAnswers }[];
}

export interface TextRow {
  rowNumber: number;
  texts: RowTexts;
}

const DATE_ORDER_LABELS = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };

export function askFirstRow({ rowNumber, cells }: TableRow): ImportQuestion {
  return {
    title: `What is in row ${rowNumber}?`,
    details: `It starts with ${quoteCell(cells.join(', '))}.`,
    options: [
      { label: 'Column headings', answer: { firstRow: 'headings' } },
      { label: 'A patient', answer: { firstRow: 'patient' } },
    ],
  };
}

/** Returns null when every weight's unit is stated. */
export function askWeightUnit(rows: TextRow[], heading: string): ImportQuestion | null {
  const headingUnit = findHeadingWeightUnit(heading);
  const row = rows.find(({ texts }) => isBareNumber(getWeightText(texts, headingUnit)));
  if (row === undefined) return null;
  return {
    title: 'Which unit are the weights in?',
    details: `Row ${row.rowNumber} has ${quoteCell(row.texts.weight)} with no unit.`,
    options: [
      { label: 'Kilograms', answer: { weightUnit: 'kg' } },
      { label: 'Pounds', answer: { weightUnit: 'lb' } },
    ],
  };
}

/** Returns null when every age's unit is stated. */
export function askAgeUnit(rows: TextRow[], heading: string): ImportQuestion | null {
  const row = rows.find(({ texts }) => isBareNumber(texts.age) && texts.ageUnit === '');
  if (row === undefined || findHeadingAgeUnit(heading) !== '') return null;
  return {
    title: 'Which unit are the ages in?',
    details: `Row ${row.rowNumber} has ${quoteCell(row.texts.age)} with no unit.`,
    options: [
      { label: 'Years', answer: { ageUnit: 'years' } },
      { label: 'Months', answer: { ageUnit: 'months' } },
      { label: 'Weeks', answer: { ageUnit: 'weeks' } },
    ],
  };
}

export function askSpecies(): ImportQuestion {
  return {
    title: 'Is every patient in this file a dog?',
    details:
      'No Species column is matched, and Thrum is for dogs only. If the file has cats or other animals, export it again with their species, or with dogs only.',
    options: [
      { label: 'Yes, all are dogs', answer: { species: 'dogs' } },
      { label: 'No: only update dogs in Thrum', answer: { species: 'mixed' } },
    ],
  };
}

/** Returns the one order in which every date can be read, or else a question. */
export function findDateOrder(rows: TextRow[], today: string): DateOrder | ImportQuestion {
  const readings = rows
    .flatMap(({ rowNumber, texts }) =>
      [texts.birthDate, texts.deathDate, texts.archiveDate]
        .filter((text) => text !== '')
        .map((text) => ({ rowNumber, text, dates: readDateInEachOrder(text, today) })),
    )
    .filter(({ dates }) => dates.dmy !== dates.mdy || dates.dmy !== dates.ymd);
  const fittingOrders = DATE_ORDERS.filter((order) =>
    readings.every(({ dates }) => dates[order] !== null),
  );
  const orders =
    fittingOrders.length > 0
      ? fittingOrders
      : DATE_ORDERS.filter((order) => readings.some(({ dates }) => dates[order] !== null));
  const example = readings.find(({ dates }) =>
    orders.some((order) => dates[order] !== dates[orders[0]]),
  );
  if (example === undefined) return orders[0];

  return {
    title: 'How are the dates written?',
    details: `Row ${example.rowNumber} has ${quoteCell(example.text)}.`,
    options: orders.map((dateOrder) => {
      const date = example.dates[dateOrder];
      const meaning =
        date === null ? 'that row is skipped' : formatDateInOrder(date, dateOrder, 'longDate');
      return { label: `${DATE_ORDER_LABELS[dateOrder]}: ${meaning}`, answer: { dateOrder } };
    }),
  };
}

export function askSameName(rowNumber: number, name: string): ImportQuestion {
  return {
    title: 'Are dogs with the same name and owner the same dog?',
    details: `${name} in row ${rowNumber} has the name and owner of a dog in Thrum, and no ID or date of birth to compare. Your answer applies to every such row.`,
    options: [
      { label: 'The same dog: update it', answer: { sameName: 'same' } },
      { label: 'Another dog: add it', answer: { sameName: 'different' } },
    ],
  };
}

export function askOtherName(rowNumber: number, name: string, storedName: string): ImportQuestion {
  return {
    title: 'Has a dog been renamed?',
    details: `${name} in row ${rowNumber} has the ID of ${storedName} in Thrum. Your answer applies to every such row.`,
    options: [
      { label: 'The same dog: rename it', answer: { otherName: 'rename' } },
      { label: 'Skip these rows', answer: { otherName: 'skip' } },
    ],
  };
}
