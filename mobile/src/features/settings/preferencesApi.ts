import type { Preferences } from '@/services/database/preferences';
import { api, createQueryFn } from '@/store/api';

export const { useGetPreferencesQuery, useUpdatePreferencesMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getPreferences: build.query<Preferences, void>({
      queryFn: createQueryFn(({ repositories }) => repositories.preferences.getPreferences()),
      providesTags: ['Preferences'],
    }),
    updatePreferences: build.mutation<Preferences, Partial<Preferences>>({
      queryFn: createQueryFn(({ repositories }, changedFields) =>
        repositories.preferences.updatePreferences(changedFields),
      ),
    }),
  }),
});
