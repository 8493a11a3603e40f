import { formatDiagnosis } from '@thrum/core/assessment';
import { formatWeight, type WeightUnit } from '@thrum/core/clinic';
import {
  ETIOLOGY_LABELS,
  formatAge,
  HEART_FAILURE_LABELS,
  RHYTHM_LABELS,
  SEX_LABELS,
  SITE_LABELS,
  STAGE_LABELS,
  THRILL_LABELS,
} from '@thrum/core/clinical';
import type {
  Archive,
  CardiacEntry,
  Patient,
  ReplacedValue,
  Site,
  Thrill,
  Visit,
} from '@thrum/core/records';
import {
  ARCHIVE_REASON_LABELS,
  AWAITING_IMAGING_LABEL,
  ENTRY_KIND_LABELS,
  formatGrade,
  joinParts,
} from '@thrum/core/summary';
import { getValueAtPath, type Fields } from '@thrum/core/sync';
import { formatDate } from '@/formatting/dates';

/** Returns null for a value that adds nothing, such as the unused half of an age. */
type ValueFormatter = (value: never, weightUnit: WeightUnit) => string | null;

export interface ReplacedValueDescription {
  /** Such as "Weight" or "Aortic result · Grade". */
  subject: string;
  currentText: string;
  replacedText: string;
}

const DELETED_TEXT = 'Deleted';
const UNKNOWN_TEXT = 'Update Thrum to see it';

const formatText = (text: string | number): string | null => String(text) || null;
const formatAnswer = (isTrue: boolean): string => (isTrue ? 'Yes' : 'No');
const createLabelFormatter = (labels: Record<string, string>) => (key: string) => labels[key];

function formatThrills(thrills: Thrill[]): string {
  const texts = thrills.map(
    ({ site, strength }) => `${SITE_LABELS[site]}: ${THRILL_LABELS[strength]}`,
  );
  return texts.join(', ') || 'None felt';
}

/** The label and the format of each field that a person can write. Other fields are not shown. */
const FIELDS: Record<string, [label: string, format: ValueFormatter] | undefined> = {
  name: ['Name', formatText],
  practiceId: ['Practice ID', formatText],
  breed: ['Breed', formatText],
  sex: ['Sex', createLabelFormatter(SEX_LABELS)],
  neutered: ['Neutered', formatAnswer],
  birthDate: ['Age', (date: string) => `Born ${formatDate(date)}`],
  estAgeYears: ['Age', (years: number) => `About ${formatAge(years)}`],
  weightKg: ['Weight', formatWeight],
  ownerLabel: ['Owner', formatText],
  notes: ['Notes', formatText],
  archive: [
    'Archive',
    ({ reason, date }: Archive) => `${ARCHIVE_REASON_LABELS[reason]}, ${formatDate(date)}`,
  ],
  date: ['Date', (date: string) => formatDate(date)],
  clinicianNotes: ['Notes', formatText],
  heartFailure: ['Heart failure', createLabelFormatter(HEART_FAILURE_LABELS)],
  thrills: ['Thrill', formatThrills],
  rhythm: ['Rhythm', createLabelFormatter(RHYTHM_LABELS)],
  hasGallop: ['Gallop', formatAnswer],
  hasPulseDeficit: ['Pulse deficit', formatAnswer],
  hasCough: ['Cough', formatAnswer],
  hasFainting: ['Fainting', formatAnswer],
  sleepingBreathsPerMinute: ['Sleeping breaths', (count: number) => `${count} a minute`],
  site: ['Site', createLabelFormatter(SITE_LABELS)],
  precordialThrill: ['Thrill', createLabelFormatter(THRILL_LABELS)],
  overrideGrade: ['Grade', (grade: number) => `Grade ${formatGrade(grade)}`],
  overrideEtiology: ['Cause', createLabelFormatter(ETIOLOGY_LABELS)],
  overrideStage: ['Stage', createLabelFormatter(STAGE_LABELS)],
  text: ['Text', formatText],
  laAo: ['LA:Ao', (ratio: number) => `LA:Ao ${ratio}`],
  lviddCm: ['LVIDd', (length: number) => `LVIDd ${length} cm`],
  vhs: ['VHS', (score: number) => `VHS ${score}`],
  vlas: ['VLAS', (score: number) => `VLAS ${score}`],
  ntProBnpPmolL: ['NT-proBNP', (level: number) => `NT-proBNP ${level} pmol/L`],
  stage: ['Stage', (stage: string) => `Stage ${stage}`],
  status: ['Status', createLabelFormatter(HEART_FAILURE_LABELS)],
  retractedAt: ['Retraction', (date: string) => `Retracted ${formatDate(date)}`],
  dose: ['Dose', formatText],
  stopDate: ['Stop date', (date: string) => `Stopped ${formatDate(date)}`],
  confirmedByName: ['Confirmation', (name: string) => (name ? `confirmed by ${name}` : null)],
  dueDate: ['Due date', (date: string) => `Due ${formatDate(date)}`],
  plan: ['Plan', formatText],
  isAwaitingImaging: [
    'Imaging',
    (isAwaited: boolean) => (isAwaited ? AWAITING_IMAGING_LABEL : null),
  ],
  note: ['Note', formatText],
};

function formatFields(fields: Fields, names: string[], weightUnit: WeightUnit): string {
  const texts = names.map((name) => {
    const value = fields[name];
    if (value === null || value === undefined) return null;
    if (name === 'diagnosis') return formatDiagnosis({ ...fields, note: '' } as never);
    return FIELDS[name]?.[1](value as never, weightUnit);
  });
  return joinParts(texts) || (names.some((name) => FIELDS[name]) ? 'Not set' : UNKNOWN_TEXT);
}

/** Names the list item that a value belongs to, or returns null for a field of the record itself. */
function describeItem(record: Patient | Visit, [listName]: string[], item: Fields): string | null {
  if (listName === 'cardiacRecord') return ENTRY_KIND_LABELS[item.kind as CardiacEntry['kind']];
  if (listName === 'reportTexts') return 'Report';
  if (!['recordings', 'analyses', 'gradesByEar'].includes(listName)) return null;
  const recording = getValueAtPath(record, ['recordings', String(item.recordingId)]) as Fields;
  const siteLabel = SITE_LABELS[(item.site ?? recording?.site) as Site] ?? 'A';
  return listName === 'recordings' ? `${siteLabel} recording` : `${siteLabel} result`;
}

export function describeReplacedValue(
  record: Patient | Visit,
  { type, path, values }: ReplacedValue,
  weightUnit: WeightUnit,
): ReplacedValueDescription {
  const parentPath = type === 'set' ? path.slice(0, -1) : path;
  const currentFields = getValueAtPath(record, parentPath) as Fields | undefined;
  const fieldName = type === 'set' ? path[path.length - 1] : '';
  const itemLabel = describeItem(record, path, { ...values, ...currentFields });
  if (fieldName === 'patientId') {
    return { subject: 'Patient', currentText: 'This dog', replacedText: 'Another dog' };
  }

  // A decision's values name its site, which itemLabel already shows.
  const names = Object.keys(values).filter((name) => name !== 'site' || fieldName === 'site');
  const isGroup = itemLabel !== null && names.filter((name) => FIELDS[name]).length > 1;
  const subject = joinParts([itemLabel, !isGroup && FIELDS[fieldName]?.[0]]) || 'Another detail';
  const formatValues = (fields: Fields): string =>
    path[0] === 'recordings' && type !== 'set' ? 'Kept' : formatFields(fields, names, weightUnit);
  return {
    subject,
    currentText: currentFields === undefined ? DELETED_TEXT : formatValues(currentFields),
    replacedText: type === 'remove' ? DELETED_TEXT : formatValues(values),
  };
}
