import { formatSex, formatWeight } from '@thrum/core/clinical';
import type { Patient } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/atoms/Avatar';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { spacing } from '@/theme/layout';
import { formatPatientAge } from '../patientLabels';

/** A longer name is set in a smaller style. */
const MAX_TITLE_NAME_LENGTH = 12;

export function PatientProfile({ patient }: { patient: Patient }): ReactElement {
  const { name, breed } = patient;
  const facts = [
    { label: 'Age', value: formatPatientAge(patient) },
    { label: 'Sex', value: formatSex(patient) },
    { label: 'Weight', value: `${formatWeight(patient.weightKg)} kg` },
    { label: 'Owner', value: patient.ownerLabel },
  ];

  return (
    <>
      <View style={styles.header}>
        <Avatar name={name} size={68} initialCount={1} />
        <View style={styles.names}>
          <Text role="heading" variant={name.length > MAX_TITLE_NAME_LENGTH ? 'headline' : 'title'}>
            {name}
          </Text>
          {breed !== '' && <Text color="textSecondary">{breed}</Text>}
        </View>
      </View>
      <Card style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <Text variant="overline" color="textSecondary">
              {label}
            </Text>
            <Text variant="bodyStrong">{value || '–'}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs },
  names: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  fact: { maxWidth: '100%' },
});
