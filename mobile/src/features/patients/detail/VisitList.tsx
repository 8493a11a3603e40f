import { useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { ListCard } from '@/components/molecules/ListCard';
import { Section } from '@/components/molecules/Section';
import { formatCount } from '@/formatting/text';
import type { VisitHistoryEntry } from '../patientsApi';
import { VisitRow } from './VisitRow';

const PAGE_SIZE = 12;

interface VisitListProps {
  /** Newest first. */
  visits: VisitHistoryEntry[];
  onOpenVisit: (visitId: string) => void;
}

export function VisitList({ visits, onOpenVisit }: VisitListProps): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <Section label={formatCount(visits.length, 'visit')}>
      <ListCard>
        {visits.slice(0, rowCount).map((visit) => (
          <VisitRow key={visit.id} visit={visit} onPress={() => onOpenVisit(visit.id)} />
        ))}
      </ListCard>
      {visits.length > rowCount && (
        <Button
          label="Show earlier visits"
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
