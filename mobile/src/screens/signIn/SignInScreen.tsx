import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { useSignIn, type SignOutReason } from '@/features/session/useSignIn';
import { spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { SignInHero } from './SignInHero';

interface SignInScreenProps {
  signOutReason: SignOutReason | null;
}

export function SignInScreen({ signOutReason }: SignInScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isSigningIn, notice, signIn } = useSignIn(signOutReason);

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="light" />
      <SignInHero />
      <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.lg }]}>
        {notice && <Notice {...notice} />}
        <Button label="Sign in" isLoading={isSigningIn} onPress={signIn} />
        <Text variant="caption" color="textSecondary" align="center">
          For veterinary professionals. Dogs only.
        </Text>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  actions: { gap: spacing.lg, paddingTop: spacing.xxxl, paddingHorizontal: spacing.gutter },
}));
