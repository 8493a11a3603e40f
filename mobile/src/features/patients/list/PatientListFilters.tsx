import { VISIT_STATUS_LABELS } from '@thrum/core/clinical';
import { AWAITING_IMAGING_LABEL } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import type { PatientFilter } from '@/services/database/Repositories';
import type { ColorName } from '@/theme/colors';
import { borderWidths, radii, sizes, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { SearchField } from '../SearchField';
import type { PatientList } from './usePatientList';

const FILTERS: { filter: PatientFilter; label: string; countColor: ColorName }[] = [
  { filter: 'all', label: 'All', countColor: 'textPrimary' },
  { filter: 'needsReview', label: VISIT_STATUS_LABELS.analyzed, countColor: 'accentText' },
  { filter: 'recheckDue', label: 'Recheck due', countColor: 'warningText' },
  { filter: 'awaitingImaging', label: AWAITING_IMAGING_LABEL, countColor: 'warningText' },
  { filter: 'archived', label: 'Archived', countColor: 'textPrimary' },
];

export function PatientListFilters({ list }: { list: PatientList }): ReactElement {
  const styles = useStyles();
  const isArchiveShown = list.hasArchivedPatients || list.filter === 'archived';

  return (
    <>
      <SearchField
        value={list.inputText}
        onChangeText={list.changeInputText}
        placeholder="Search name, ID, breed or owner"
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Show"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}
      >
        {FILTERS.filter(({ filter }) => filter !== 'archived' || isArchiveShown).map(
          ({ filter, label, countColor }) => {
            const count = list.counts?.countByFilter[filter];
            const isSelected = filter === list.filter;
            const unselectedColor = count ? countColor : 'textSecondary';
            return (
              <Pressable
                key={filter}
                role="radio"
                aria-label={count === undefined ? label : `${label}, ${count}`}
                aria-checked={isSelected}
                haptic="selection"
                onPress={() => list.setFilter(filter)}
                style={[styles.tile, isSelected && styles.selected]}
              >
                <Text
                  variant="button"
                  color={isSelected ? 'onPrimary' : unselectedColor}
                  style={styles.count}
                >
                  {count?.toLocaleString('en') ?? '–'}
                </Text>
                <Text variant="axisLabel" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                  {label}
                </Text>
              </Pressable>
            );
          },
        )}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  tiles: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.gutter },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.navigationBar,
    paddingHorizontal: 6,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  count: { fontWeight: '700' },
}));
