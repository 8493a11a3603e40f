import { VISIT_STATUS_LABELS } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/atoms/Pill';
import { SearchField } from '@/components/molecules/SearchField';
import { spacing } from '@/theme/layout';
import type { PatientList } from './usePatientList';

export function PatientListFilters({ list }: { list: PatientList }): ReactElement {
  const { needsReviewOnly, needsReviewCount, setNeedsReviewOnly } = list;
  return (
    <>
      <SearchField
        value={list.inputText}
        onChangeText={list.changeInputText}
        placeholder="Search name, breed or owner"
      />
      <View role="radiogroup" aria-label="Show" style={styles.pills}>
        <Pill label="All" isSelected={!needsReviewOnly} onPress={() => setNeedsReviewOnly(false)} />
        <Pill
          label={VISIT_STATUS_LABELS.analyzed}
          count={needsReviewCount > 0 ? needsReviewCount : undefined}
          isSelected={needsReviewOnly}
          onPress={() => setNeedsReviewOnly(true)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
