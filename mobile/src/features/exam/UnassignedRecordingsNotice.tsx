import type { ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import { formatRelativeDate, formatTime } from '@/formatting/dates';
import { formatCount } from '@/formatting/text';
import { useStackNavigation } from '@/navigation/routes';
import { useListUnassignedRecordingsQuery } from './unassignedRecordingsApi';

/** Shown until every recording from Listen is saved to a dog or discarded. It opens the newest. */
export function UnassignedRecordingsNotice(): ReactElement | null {
  const navigation = useStackNavigation();
  const { data: unassignedRecordings = [] } = useListUnassignedRecordingsQuery();
  if (unassignedRecordings.length === 0) return null;

  const [{ recording, isRecovered }] = unassignedRecordings;
  const recordedAt = `${formatRelativeDate(recording.createdAt)} at ${formatTime(recording.createdAt)}`;
  return (
    <Notice
      tone="warning"
      icon="mic"
      title={`${formatCount(unassignedRecordings.length, 'recording')} not saved to a dog`}
      message={isRecovered ? 'Recovered from this phone’s storage' : recordedAt}
      action={{
        label: 'Open',
        onPress: () => navigation.navigate('ListenResult', { recordingId: recording.id }),
      }}
    />
  );
}
