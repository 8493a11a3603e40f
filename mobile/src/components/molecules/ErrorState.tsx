import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/layout';
import { Button } from '../atoms/Button';
import { StateView } from './StateView';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({
  title = 'Something went wrong',
  message = 'If this keeps happening, close and reopen Thrum.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <StateView icon="alert-circle-outline" tone="danger" title={title} message={message}>
      <Button
        label="Try again"
        variant="secondary"
        icon="refresh-outline"
        onPress={onRetry}
        style={styles.button}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xxl },
});
