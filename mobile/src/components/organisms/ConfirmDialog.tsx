import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { Button } from '../atoms/Button';
import type { IconName } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Text } from '../atoms/Text';
import { ButtonRow } from '../molecules/ButtonRow';
import { Overlay } from '../templates/Overlay';
import { DialogPanel } from './DialogPanel';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button. */
  isLoading?: boolean;
  /** Why the last confirmation failed. */
  errorMessage?: string | null;
  /** The dialog stays open until the caller unmounts it. */
  onConfirm: () => unknown;
  onClose: () => void;
  /** An alternative to offer below the message. */
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  icon = isDestructive ? 'trash-outline' : 'help-circle-outline',
  isLoading,
  errorMessage,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement {
  const actions = (
    <ButtonRow>
      <Button label={cancelLabel} variant="secondary" ignoresDoubleTap onPress={onClose} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        size="medium"
        isLoading={isLoading}
        ignoresDoubleTap
        onPress={onConfirm}
      />
    </ButtonRow>
  );

  return (
    <Overlay onDismiss={onClose}>
      <DialogPanel label={title} actions={actions}>
        <View style={styles.icon}>
          <IconTile name={icon} tone={isDestructive ? 'danger' : 'accent'} size={48} />
        </View>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
        {children}
        {!!errorMessage && (
          <Text role="alert" variant="captionStrong" color="dangerText" align="center">
            {errorMessage}
          </Text>
        )}
      </DialogPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', marginBottom: spacing.xs },
});
