import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import type {
  PatientCounts,
  PatientFilter,
  PatientListRow,
} from '@/services/database/Repositories';
import { useCountPatientsQuery, useListPatientsInfiniteQuery } from '../patientsApi';
import { useToday } from '../useToday';

const SEARCH_DEBOUNCE_MS = 150;

export interface PatientList {
  /** Undefined until the first page loads. The previous rows remain while a new query runs. */
  rows: PatientListRow[] | undefined;
  /** The filter that rows were listed with. */
  rowFilter: PatientFilter;
  /** Counts the clinic's patients, whatever the search. */
  totalCount: number | undefined;
  hasArchivedPatients: boolean;
  /** Counts within the search. */
  counts: PatientCounts | undefined;
  today: string;
  isError: boolean;
  inputText: string;
  filter: PatientFilter;
  changeInputText: (text: string) => void;
  setFilter: (filter: PatientFilter) => void;
  loadNextPage: () => void;
  retryQueries: () => void;
}

export function usePatientList(): PatientList {
  const [inputText, setInputText] = useState('');
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<PatientFilter>('all');
  const [scheduleSearch] = useState(() => debounce(setSearchText, SEARCH_DEBOUNCE_MS));
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  const today = useToday();
  const listQuery = useListPatientsInfiniteQuery({ searchText, filter, today });
  const clinicCountQuery = useCountPatientsQuery({ searchText: '', today });
  const searchCountQuery = useCountPatientsQuery({ searchText, today });
  const rows = useMemo(() => listQuery.data?.pages.flatMap((page) => page.rows), [listQuery.data]);

  return {
    rows,
    rowFilter: listQuery.data?.pages[0].filter ?? filter,
    totalCount: clinicCountQuery.data?.totalCount,
    hasArchivedPatients: (clinicCountQuery.data?.countByFilter.archived ?? 0) > 0,
    counts: searchCountQuery.data,
    today,
    isError: listQuery.isError || clinicCountQuery.isError,
    inputText,
    filter,
    setFilter,
    changeInputText: (text) => {
      setInputText(text);
      scheduleSearch(text.trim());
      if (text === '') scheduleSearch.flush();
    },
    loadNextPage: () => {
      if (listQuery.hasNextPage) void listQuery.fetchNextPage();
    },
    retryQueries: () => {
      void listQuery.refetch();
      void clinicCountQuery.refetch();
    },
  };
}

/** A string is the heading of the rows that follow it. */
export type PatientListItem = PatientListRow | string;

/** Returns the rows, with Recheck due divided into overdue and upcoming. */
export function groupRows({ rows = [], rowFilter, counts, today }: PatientList): PatientListItem[] {
  if (rowFilter !== 'recheckDue' || counts === undefined) return rows;
  const overdueRows = rows.filter(({ summary }) => (summary.recheckDueDate ?? today) < today);
  const upcomingRows = rows.slice(overdueRows.length);
  const upcomingCount = counts.countByFilter.recheckDue - counts.overdueCount;
  return [
    ...(overdueRows.length > 0 ? [`Overdue · ${counts.overdueCount}`, ...overdueRows] : []),
    ...(upcomingRows.length > 0 ? [`Next 30 days · ${upcomingCount}`, ...upcomingRows] : []),
  ];
}
