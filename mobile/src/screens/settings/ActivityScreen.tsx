import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { ErrorState } from '@/components/molecules/ErrorState';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { LoadingState } from '@/components/molecules/LoadingState';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';
import { useListActivitiesInfiniteQuery, type ActivityRow } from '@/features/clinic/clinicApi';
import { describeActivity } from '@/features/clinic/describeActivity';
import { formatRelativeDate, formatTime } from '@/formatting/dates';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/store/contexts';
import { sizes } from '@/theme/layout';

function groupByDay(rows: ActivityRow[]): [dayLabel: string, rows: ActivityRow[]][] {
  const rowsByDay = new Map<string, ActivityRow[]>();
  for (const row of rows) {
    const dayLabel = formatRelativeDate(row.createdAt);
    rowsByDay.set(dayLabel, [...(rowsByDay.get(dayLabel) ?? []), row]);
  }
  return [...rowsByDay];
}

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactElement {
  const { clinicName } = useUser();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListActivitiesInfiniteQuery();
  const rows = data?.pages.flatMap((page) => page.rows);

  function renderRow(row: ActivityRow): ReactElement {
    const { icon, tone, text } = describeActivity(row);
    const { patientId, patientName } = row;
    const hasPatient = patientId !== null && patientName !== null;
    return (
      <ListRow
        key={row.id}
        size="input"
        title={text}
        titleVariant="body"
        subtitle={formatTime(row.createdAt)}
        leading={<IconTile name={icon} tone={tone} />}
        onPress={hasPatient ? () => navigation.navigate('PatientDetail', { patientId }) : undefined}
      />
    );
  }

  function renderBody(): ReactElement {
    if (rows === undefined) {
      return error && !isFetching ? (
        <ErrorState title="Couldn’t load the activity" message={error.message} onRetry={refetch} />
      ) : (
        <LoadingState heights={[4 * sizes.inputRow, 2 * sizes.inputRow]} />
      );
    }
    if (rows.length === 0) {
      const message = 'Reviews, deletions and changes to members will be listed here.';
      return <StateView icon="time-outline" title="No activity yet" message={message} />;
    }
    return (
      <>
        {groupByDay(rows).map(([dayLabel, dayRows]) => (
          <Section key={dayLabel} label={dayLabel}>
            <ListCard>{dayRows.map(renderRow)}</ListCard>
          </Section>
        ))}
        {error && <Notice tone="danger" message={error.message ?? ''} />}
        {hasNextPage && (
          <Button
            label="Show earlier"
            variant="secondary"
            isLoading={isFetching}
            onPress={() => fetchNextPage()}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      header={<NavigationBar title="Activity" subtitle={clinicName} onBack={navigation.goBack} />}
    >
      {renderBody()}
    </Screen>
  );
}
