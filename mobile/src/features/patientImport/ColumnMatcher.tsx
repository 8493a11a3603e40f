import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ColumnMatches,
  type ImportField,
  type Table,
} from '@thrum/core/patientImport';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { RadioRow } from '@/components/molecules/RadioRow';
import { Section } from '@/components/molecules/Section';
import { BottomSheet } from '@/components/organisms/BottomSheet';

const EXAMPLE_ROW_COUNT = 20;
const MAX_EXAMPLE_LENGTH = 32;
const NO_COLUMN_LABEL = 'Not imported';

/** These are offered only when the file has them. */
const RARE_FIELDS: ImportField[] = [
  'ageUnit',
  'active',
  'inactive',
  'deathDate',
  'thrumId',
  'archiveDate',
  'archiveReason',
];

function shortenText(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ');
  return line.length > MAX_EXAMPLE_LENGTH ? `${line.slice(0, MAX_EXAMPLE_LENGTH)}…` : line;
}

function formatHeading({ headingRow }: Table, columnIndex: number): string {
  return shortenText(headingRow.cells[columnIndex]) || `Column ${columnIndex + 1}`;
}

function formatExamples({ rows }: Table, columnIndex: number): string {
  const texts = rows.slice(0, EXAMPLE_ROW_COUNT).map(({ cells }) => cells[columnIndex]?.trim());
  return shortenText([...new Set(texts)].filter(Boolean).slice(0, 3).join(' · '));
}

interface ColumnMatcherProps {
  table: Table;
  matches: ColumnMatches;
  onChange: (matches: ColumnMatches) => void;
}

export function ColumnMatcher({ table, matches, onChange }: ColumnMatcherProps): ReactElement {
  const sheet = useDialogControl<ImportField>();
  const fields = IMPORT_FIELDS.filter(
    (field) => !RARE_FIELDS.includes(field) || field in table.suggestedMatches,
  );

  function matchColumn(field: ImportField, columnIndex: number | undefined): void {
    const otherMatches = Object.entries(matches).filter(([, index]) => index !== columnIndex);
    onChange({ ...Object.fromEntries(otherMatches), [field]: columnIndex });
    sheet.close();
  }

  return (
    <Section label="Match the columns">
      <ListCard>
        {fields.map((field) => {
          const columnIndex = matches[field];
          return (
            <ListRow
              key={field}
              title={IMPORT_FIELD_LABELS[field]}
              subtitle={columnIndex === undefined ? undefined : formatExamples(table, columnIndex)}
              value={
                columnIndex === undefined ? NO_COLUMN_LABEL : formatHeading(table, columnIndex)
              }
              onPress={() => sheet.open(field)}
            />
          );
        })}
      </ListCard>
      {sheet.isOpen && (
        <BottomSheet
          title={IMPORT_FIELD_LABELS[sheet.value]}
          subtitle="Choose its column in the file."
          onClose={sheet.close}
        >
          <ListCard>
            <RadioRow
              title={NO_COLUMN_LABEL}
              isSelected={matches[sheet.value] === undefined}
              onPress={() => matchColumn(sheet.value, undefined)}
            />
            {table.headingRow.cells.map((_heading, columnIndex) => (
              <RadioRow
                key={columnIndex}
                title={formatHeading(table, columnIndex)}
                subtitle={formatExamples(table, columnIndex)}
                isSelected={matches[sheet.value] === columnIndex}
                onPress={() => matchColumn(sheet.value, columnIndex)}
              />
            ))}
          </ListCard>
        </BottomSheet>
      )}
    </Section>
  );
}
