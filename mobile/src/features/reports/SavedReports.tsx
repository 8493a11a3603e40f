import type { ReactElement } from 'react';
import { ListCard } from '@/components/molecules/ListCard';
import { Section } from '@/components/molecules/Section';
import { SavedReportRow } from './SavedReportRow';
import { useVisitReports } from './useVisitReports';

interface SavedReportsProps {
  visitId: string;
  /** Opens the report in the builder. */
  onOpen: (reportId: string) => void;
}

/** Renders nothing when the visit has no saved report. */
export function SavedReports({ visitId, onOpen }: SavedReportsProps): ReactElement | null {
  const { visitReports } = useVisitReports(visitId);
  if (!visitReports?.savedReports.length) return null;

  return (
    <Section label="Reports">
      <ListCard>
        {visitReports.savedReports.map((report) => (
          <SavedReportRow
            key={report.id}
            report={report}
            visitReports={visitReports}
            onOpen={() => onOpen(report.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
