import type { Invite } from '@thrum/core/api';
import { ROLE_LABELS } from '@thrum/core/clinical';
import type { Role } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { RoleSelector } from '@/components/organisms/RoleSelector';
import { useRequest } from '@/features/session/useRequest';
import { formatDate } from '@/formatting/dates';
import { radii, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { useClinicRequests } from './useClinicRequests';

interface InviteSheetProps {
  onClose: () => void;
}

export function InviteSheet({ onClose }: InviteSheetProps): ReactElement {
  const styles = useStyles();
  const { createInvite } = useClinicRequests();
  const { isRunning, errorMessage, runRequest } = useRequest();
  const [role, setRole] = useState<Role>('staff');
  const [invite, setInvite] = useState<Invite | null>(null);

  const footer = invite ? (
    <Button label="Done" onPress={onClose} />
  ) : (
    <Button
      label="Create invite code"
      isLoading={isRunning}
      onPress={() => runRequest(() => createInvite(role).then(setInvite))}
    />
  );

  return (
    <BottomSheet
      title="Invite a colleague"
      subtitle="They will see every patient of the clinic."
      footer={footer}
      onClose={onClose}
    >
      {invite ? (
        <>
          <View style={styles.codePanel}>
            <Text selectable variant="title" align="center" style={styles.code}>
              {invite.code}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {ROLE_LABELS[invite.role]} · works once · expires {formatDate(invite.expiresAt)}
            </Text>
          </View>
          <Text color="textSecondary">
            Your colleague creates an account, taps “Have an invite code?” and enters this code.
          </Text>
        </>
      ) : (
        <RoleSelector label="Their role" value={role} onChange={setRole} />
      )}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  codePanel: {
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  code: { letterSpacing: 3 },
}));
