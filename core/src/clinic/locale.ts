import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { PaperSize } from './settings';
import type { WeightUnit } from './weight';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** The fields of expo-localization's Locale that Thrum reads. */
export interface DeviceLocale {
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
}

export interface LocaleDefaults {
  weightUnit: WeightUnit;
  paperSize: PaperSize;
  dateOrder: DateOrder;
}

const LETTER_PAPER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const MONTH_FIRST_REGIONS = 'AS CA GU MP PH PR US VI'.split(' ');
const YEAR_FIRST_REGIONS = 'CN HU JP KR LT MN TW'.split(' ');

/** Month names keep a date unambiguous for a reader who expects another order. */
const DATE_PATTERNS = {
  dmy: { date: 'd MMM yyyy', longDate: 'd MMMM yyyy', dayAndMonth: 'd MMM' },
  mdy: { date: 'MMM d, yyyy', longDate: 'MMMM d, yyyy', dayAndMonth: 'MMM d' },
  ymd: { date: 'yyyy MMM d', longDate: 'yyyy MMMM d', dayAndMonth: 'MMM d' },
};

function getDateOrder(regionCode: string): DateOrder {
  if (MONTH_FIRST_REGIONS.includes(regionCode)) return 'mdy';
  return YEAR_FIRST_REGIONS.includes(regionCode) ? 'ymd' : 'dmy';
}

export function getLocaleDefaults({ regionCode, measurementSystem }: DeviceLocale): LocaleDefaults {
  return {
    weightUnit: measurementSystem === 'us' ? 'lb' : 'kg',
    paperSize: LETTER_PAPER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4',
    dateOrder: getDateOrder(regionCode ?? ''),
  };
}

/** Formats a timestamp in local time, or a calendar date unshifted: "8 Jan 2027", "Jan 8, 2027". */
export function formatDateInOrder(
  isoDate: string,
  dateOrder: DateOrder,
  style: keyof (typeof DATE_PATTERNS)[DateOrder] = 'date',
): string {
  return format(parseISO(isoDate), DATE_PATTERNS[dateOrder][style]);
}
