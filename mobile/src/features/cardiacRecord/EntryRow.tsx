import { getMemberName } from '@thrum/core/clinical';
import type { CardiacEntry } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { Chip } from '@/components/atoms/Chip';
import { ListRow } from '@/components/molecules/ListRow';
import { useClinicSettings, useMembers } from '@/store/contexts';
import { formatDate } from '@/formatting/dates';
import { describeEntry, formatAuthor } from './entryLabels';

interface EntryRowProps {
  entry: CardiacEntry;
  onPress?: () => void;
}

/** An entry's content, date and author. */
export function EntryRow({ entry, onPress }: EntryRowProps): ReactElement {
  const members = useMembers();
  const { title, details } = describeEntry(entry, useClinicSettings().weightUnit);
  const retractedBy = entry.kind === 'heart_failure' ? entry.retractedBy : null;
  const lines = [
    retractedBy === null ? details : `${details} by ${getMemberName(members, retractedBy)}`,
    joinParts([formatDate(entry.date), formatAuthor(entry)]),
  ];
  const isUnconfirmed = entry.kind === 'medication' && entry.confirmedBy === null;

  return (
    <ListRow
      title={title}
      titleAccessory={
        <>
          {isUnconfirmed && <Chip label="Not confirmed" tone="warning" />}
          {retractedBy !== null && <Chip label="Retracted" />}
        </>
      }
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
