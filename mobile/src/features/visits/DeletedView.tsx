import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';
import { useUnsavedTexts } from '@/features/sync/unsavedText';
import { spacing } from '@/theme/layout';

interface DeletedViewProps {
  title: string;
  recordType: 'visit' | 'recording';
}

/** Replaces a screen whose record no longer exists, and shows what was typed in its form. */
export function DeletedView({ title, recordType }: DeletedViewProps): ReactElement {
  const navigation = useNavigation();
  const unsavedTexts = useUnsavedTexts();
  return (
    <Screen
      header={<NavigationBar title={title} onBack={navigation.goBack} />}
      footer={<Button label="Go back" onPress={navigation.goBack} />}
    >
      <StateView
        icon="trash-outline"
        tone="neutral"
        title={`This ${recordType} was deleted`}
        message="Someone in your clinic removed it, so it is no longer on this phone."
      />
      {unsavedTexts.length > 0 && (
        <Notice
          tone="warning"
          title="What you typed wasn’t saved"
          message="Touch and hold the text to copy it before you go back."
        />
      )}
      {unsavedTexts.map(({ label, text }) => (
        <Card key={label} style={styles.card}>
          <Text variant="captionStrong" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
