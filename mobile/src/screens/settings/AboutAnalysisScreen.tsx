import { VALIDATION_NOTE } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { ListCard } from '@/components/molecules/ListCard';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { ABOUT_ANALYSIS_SECTIONS } from '@/features/settings/aboutAnalysisContent';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/layout';

export function AboutAnalysisScreen({ navigation }: ScreenProps<'AboutAnalysis'>): ReactElement {
  return (
    <Screen header={<NavigationBar title="About the analysis" onBack={navigation.goBack} />}>
      <Notice tone="warning" title="Not validated on dogs" message={VALIDATION_NOTE} />
      {ABOUT_ANALYSIS_SECTIONS.map(({ label, entries }) => (
        <Section key={label} label={label}>
          <ListCard>
            {entries.map(({ title, text }) => (
              <View key={title} style={styles.entry}>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="caption" color="textSecondary">
                  {text}
                </Text>
              </View>
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs, paddingVertical: spacing.md },
});
