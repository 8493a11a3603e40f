import { listCardiacEntries } from '@thrum/core/assessment';
import { ENTRY_KIND_LABELS } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { canAddEntry, type EntryKind } from '@/features/cardiacRecord/entryEdits';
import { formatAddLabel } from '@/features/cardiacRecord/entryLabels';
import { EntryRow } from '@/features/cardiacRecord/EntryRow';
import { PatientLoader } from '@/features/patients/PatientLoader';
import { formatPatientLabel } from '@/formatting/text';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/store/contexts';

const TITLE = 'Cardiac record';
const KINDS: EntryKind[] = ['diagnosis', 'medication', 'heart_failure', 'test', 'recheck'];

export function CardiacRecordScreen({
  navigation,
  route,
}: ScreenProps<'CardiacRecord'>): ReactElement {
  const { patientId } = route.params;
  const user = useUser();
  const openEntry = (kind: EntryKind, entryId?: string): void =>
    navigation.navigate('CardiacEntry', { patientId, kind, entryId });

  return (
    <PatientLoader patientId={patientId} title={TITLE} onBack={navigation.goBack}>
      {({ patient, visits }) => {
        const entries = listCardiacEntries(patient, visits).reverse();
        const subtitle = formatPatientLabel(patient);
        return (
          <Screen
            header={<NavigationBar onBack={navigation.goBack} title={TITLE} subtitle={subtitle} />}
          >
            {KINDS.map((kind) => (
              <Section key={kind} label={ENTRY_KIND_LABELS[kind]}>
                <ListCard>
                  {entries
                    .filter((entry) => entry.kind === kind)
                    .map((entry) => (
                      <EntryRow
                        key={entry.id}
                        entry={entry}
                        onPress={() => openEntry(kind, entry.id)}
                      />
                    ))}
                  {canAddEntry(user, kind) ? (
                    <ListRow
                      icon="add"
                      title={formatAddLabel(kind)}
                      hasChevron={false}
                      onPress={() => openEntry(kind)}
                    />
                  ) : (
                    <ListRow
                      icon="lock-closed"
                      title="A vet confirms the diagnosis"
                      titleVariant="body"
                    />
                  )}
                </ListCard>
              </Section>
            ))}
          </Screen>
        );
      }}
    </PatientLoader>
  );
}
