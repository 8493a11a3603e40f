import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Entrance } from '@/components/atoms/Entrance';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { Screen } from '@/components/templates/Screen';
import { FailedAnalysesNotice } from '@/features/analysis/FailedAnalysesNotice';
import { UnassignedRecordingsNotice } from '@/features/exam/UnassignedRecordingsNotice';
import { PatientCard } from '@/features/patients/list/PatientCard';
import { PatientListFilters } from '@/features/patients/list/PatientListFilters';
import { PatientListPlaceholder } from '@/features/patients/list/PatientListPlaceholder';
import { PatientListTitle } from '@/features/patients/list/PatientListTitle';
import { usePatientList } from '@/features/patients/list/usePatientList';
import { SyncNotices } from '@/features/sync/SyncNotices';
import { usePullToRefresh } from '@/features/sync/useSyncStatus';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/layout';

export function PatientsScreen({ navigation }: ScreenProps<'Patients'>): ReactElement {
  const list = usePatientList();
  const rows = list.isError ? [] : (list.rows ?? []);
  const refreshProps = usePullToRefresh();
  const openPatient = useCallback(
    (patientId: string) => navigation.navigate('PatientDetail', { patientId }),
    [navigation],
  );

  const listHeader = (
    <View style={styles.header}>
      <PatientListTitle
        patientCount={list.totalCount}
        onOpenSettings={() => navigation.navigate('Settings')}
      />
      <SyncNotices />
      <UnassignedRecordingsNotice />
      <FailedAnalysesNotice />
      {list.totalCount !== 0 && <PatientListFilters list={list} />}
    </View>
  );

  return (
    <Screen
      body="fullBleed"
      hasFooterBorder={rows.length > 0}
      footer={
        <ButtonRow>
          <Button
            label="Add patient"
            icon="add"
            variant="secondary"
            size="large"
            onPress={() => navigation.navigate('PatientForm', {})}
          />
          <Button label="Listen" icon="mic" onPress={() => navigation.navigate('Listen')} />
        </ButtonRow>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.patient.id}
        getItemType={(row) => (row.summary.lastVisitDate === null ? 'withoutVisit' : 'withVisit')}
        renderItem={({ item, index }) => (
          <Entrance index={index} style={styles.row}>
            <PatientCard row={item} onOpen={openPatient} />
          </Entrance>
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<PatientListPlaceholder list={list} />}
        {...refreshProps}
        onEndReached={list.loadNextPage}
        onEndReachedThreshold={2}
        // The default would scroll past a patient who has just moved to the top.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.cardGap },
});
