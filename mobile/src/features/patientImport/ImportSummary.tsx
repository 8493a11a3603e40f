import { formatWeight, type WeightUnit } from '@thrum/core/clinic';
import { formatAge, SEX_LABELS } from '@thrum/core/clinical';
import type { ImportPlan, SkippedRow } from '@thrum/core/patientImport';
import type { Patient } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { formatDate } from '@/formatting/dates';
import { abbreviateName } from '@/formatting/text';
import { useClinicSettings } from '@/store/contexts';
import { spacing } from '@/theme/layout';

const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 50;

interface RowDescription {
  title: string;
  subtitle: string;
}

function describeFields(fields: Partial<Patient>, weightUnit: WeightUnit): string {
  const { name, practiceId, breed, sex, neutered, birthDate, estAgeYears, weightKg } = fields;
  return joinParts([
    name && `Renamed ${name}`,
    practiceId && `ID ${practiceId}`,
    breed,
    sex && sex !== 'unknown' && SEX_LABELS[sex],
    neutered !== undefined && (neutered ? 'Neutered' : 'Not neutered'),
    birthDate && `Born ${formatDate(birthDate)}`,
    typeof estAgeYears === 'number' && `~${formatAge(estAgeYears)}`,
    weightKg !== undefined && formatWeight(weightKg, weightUnit),
    fields.ownerLabel,
    fields.notes && 'Notes',
    fields.archive && (fields.archive.reason === 'died' ? 'Died, so archived' : 'Archived'),
  ]);
}

function describeSkippedRow({ rowNumber, name, reason }: SkippedRow): RowDescription {
  return { title: joinParts([`Row ${rowNumber}`, abbreviateName(name)]), subtitle: reason };
}

/** The counts of an import with its rows. Once it is done, only the skipped rows are listed. */
export function ImportSummary({
  plan,
  isDone,
}: {
  plan: ImportPlan;
  isDone: boolean;
}): ReactElement {
  const { weightUnit } = useClinicSettings();
  const { additions, updates, unchangedCount, skippedRows, otherSpeciesRows } = plan;
  const counts = [
    { label: isDone ? 'Added' : 'To add', count: additions.length },
    { label: isDone ? 'Updated' : 'To update', count: updates.length },
    { label: 'Unchanged', count: unchangedCount },
    { label: 'Skipped', count: skippedRows.length + otherSpeciesRows.length },
  ];

  return (
    <>
      <Card style={styles.counts}>
        {counts.map(({ label, count }) => (
          <View key={label} accessible aria-label={`${label}: ${count}`} style={styles.count}>
            <Text variant="headline" color={count === 0 ? 'textSecondary' : 'textPrimary'}>
              {count.toLocaleString('en')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </Card>
      <PagedSection
        label="Dogs to add"
        items={isDone ? [] : additions}
        describeItem={({ name, neutered, ...fields }) => ({
          title: name,
          subtitle: describeFields({ ...fields, neutered: neutered || undefined }, weightUnit),
        })}
      />
      <PagedSection
        label="Changes to dogs in Thrum"
        items={isDone ? [] : updates}
        describeItem={({ patient, changes }) => ({
          title: joinParts([patient.name, patient.practiceId]),
          subtitle: describeFields(changes, weightUnit),
        })}
      />
      <PagedSection label="Skipped rows" items={skippedRows} describeItem={describeSkippedRow} />
      <PagedSection
        label="Skipped: other species"
        items={otherSpeciesRows}
        describeItem={describeSkippedRow}
      />
    </>
  );
}

interface PagedSectionProps<TItem> {
  label: string;
  items: TItem[];
  describeItem: (item: TItem) => RowDescription;
}

function PagedSection<TItem>({
  label,
  items,
  describeItem,
}: PagedSectionProps<TItem>): ReactElement | null {
  const [rowCount, setRowCount] = useState(FIRST_PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <Section label={label}>
      <ListCard>
        {items.slice(0, rowCount).map((item, index) => (
          <ListRow key={index} {...describeItem(item)} />
        ))}
      </ListCard>
      {items.length > rowCount && (
        <Button
          label={`Show more (${(items.length - rowCount).toLocaleString('en')} left)`}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, alignItems: 'center' },
});
