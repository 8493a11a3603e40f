import {
  getEmptySectionReason,
  SECTION_CHOICES,
  type ReportContent,
  type ReportOptions,
  type ReportSection,
} from '@thrum/core/report';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/molecules/ListCard';
import { SwitchRow } from '@/components/molecules/SwitchRow';

interface SectionSwitchesProps {
  content: ReportContent;
  options: ReportOptions;
  onChange: (section: ReportSection, isIncluded: boolean) => void;
}

export function SectionSwitches({
  content,
  options,
  onChange,
}: SectionSwitchesProps): ReactElement {
  return (
    <ListCard>
      {SECTION_CHOICES[options.template].map(({ section, label }) => {
        const emptyReason = getEmptySectionReason(content, options.template, section);
        return (
          <SwitchRow
            key={section}
            label={label}
            value={emptyReason === null && options.sections.includes(section)}
            lockedLabel={emptyReason ?? undefined}
            onChange={(isIncluded) => onChange(section, isIncluded)}
          />
        );
      })}
      <SwitchRow
        label="Disclaimer"
        subtitle="With flags and caveats"
        value
        lockedLabel="Always on"
      />
    </ListCard>
  );
}
