import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { SectionLabel } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { FailedAnalysesNotice } from '@/features/analysis/FailedAnalysesNotice';
import { useIncomingShares } from '@/features/audioImport/useImportInbox';
import { WaitingImportsNotice } from '@/features/audioImport/WaitingImportsNotice';
import { UnassignedRecordingsNotice } from '@/features/exam/UnassignedRecordingsNotice';
import { PatientListFilters } from '@/features/patients/list/PatientListFilters';
import { PatientListPlaceholder } from '@/features/patients/list/PatientListPlaceholder';
import { PatientRow } from '@/features/patients/list/PatientRow';
import {
  groupRows,
  usePatientList,
  type PatientListItem,
} from '@/features/patients/list/usePatientList';
import { SyncNotices } from '@/features/sync/SyncNotices';
import { usePullToRefresh } from '@/features/sync/useSyncStatus';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/layout';

export function PatientsScreen({ navigation }: ScreenProps<'Patients'>): ReactElement {
  const list = usePatientList();
  const { filter, rowFilter, today } = list;
  const items = list.isError ? [] : groupRows(list);
  const refreshProps = usePullToRefresh();
  // This screen stays mounted under every other one.
  useIncomingShares();

  // The selected filter decides, because rows of the previous one stay until its query answers.
  const openRow = useCallback(
    ({ patient, summary }: Exclude<PatientListItem, string>) => {
      const visitId = filter === 'needsReview' ? summary.visitIdsToReview.at(0) : undefined;
      if (visitId === undefined) navigation.navigate('PatientDetail', { patientId: patient.id });
      else navigation.navigate('VisitDetail', { visitId, isReviewQueue: true });
    },
    [navigation, filter],
  );

  function renderItem({ item, index }: ListRenderItemInfo<PatientListItem>): ReactElement {
    if (typeof item === 'string') {
      return (
        <View style={styles.groupHeading}>
          <SectionLabel>{item}</SectionLabel>
        </View>
      );
    }
    return (
      <PatientRow
        row={item}
        filter={rowFilter}
        today={today}
        isFirst={typeof items[index - 1] !== 'object'}
        isLast={typeof items[index + 1] !== 'object'}
        onOpen={openRow}
      />
    );
  }

  const listHeader = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          Patients
        </Text>
        <IconButton
          icon="settings-outline"
          label="Settings"
          variant="outlined"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <SyncNotices />
      <UnassignedRecordingsNotice />
      <WaitingImportsNotice />
      <FailedAnalysesNotice />
      {list.totalCount !== 0 && <PatientListFilters list={list} />}
    </View>
  );

  return (
    <Screen
      body="fullBleed"
      hasFooterBorder={items.length > 0}
      footer={
        <ButtonRow>
          <Button
            label="Add patient"
            icon="add"
            variant="secondary"
            size="large"
            onPress={() => navigation.navigate('PatientForm', {})}
          />
          <Button label="Listen" icon="pulse" onPress={() => navigation.navigate('Listen')} />
        </ButtonRow>
      }
    >
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.patient.id)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <PatientListPlaceholder
            list={list}
            onImport={() => navigation.navigate('PatientImport')}
          />
        }
        {...refreshProps}
        // Under another screen the list can have no height, and would then load every page.
        onEndReached={() => navigation.isFocused() && list.loadNextPage()}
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
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  title: { flex: 1 },
  groupHeading: { paddingVertical: spacing.sm },
});
