import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import type { PatientListRow } from '@/services/database/Repositories';
import { useCountPatientsQuery, useListPatientsInfiniteQuery } from '../patientsApi';

const SEARCH_DEBOUNCE_MS = 150;

export interface PatientList {
  /** Undefined until the first page loads. The previous rows remain while a new search runs. */
  rows: PatientListRow[] | undefined;
  /** Counts the clinic's patients, whatever the search. */
  totalCount: number | undefined;
  /** Counts within the search. */
  needsReviewCount: number;
  isError: boolean;
  inputText: string;
  needsReviewOnly: boolean;
  changeInputText: (text: string) => void;
  setNeedsReviewOnly: (needsReviewOnly: boolean) => void;
  loadNextPage: () => void;
  retryQueries: () => void;
}

export function usePatientList(): PatientList {
  const [inputText, setInputText] = useState('');
  const [searchText, setSearchText] = useState('');
  const [needsReviewOnly, setNeedsReviewOnly] = useState(false);
  const [scheduleSearch] = useState(() => debounce(setSearchText, SEARCH_DEBOUNCE_MS));
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  const listQuery = useListPatientsInfiniteQuery({
    searchText,
    filter: needsReviewOnly ? 'needsReview' : 'all',
  });
  const clinicCountQuery = useCountPatientsQuery('');
  const searchCountQuery = useCountPatientsQuery(searchText);
  const rows = useMemo(() => listQuery.data?.pages.flatMap((page) => page.rows), [listQuery.data]);

  return {
    rows,
    totalCount: clinicCountQuery.data?.totalCount,
    needsReviewCount: searchCountQuery.data?.countByFilter.needsReview ?? 0,
    isError: listQuery.isError || clinicCountQuery.isError,
    inputText,
    needsReviewOnly,
    setNeedsReviewOnly,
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
