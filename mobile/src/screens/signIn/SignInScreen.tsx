import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { TextLink } from '@/components/atoms/TextLink';
import { Notice } from '@/components/molecules/Notice';
import { useSupportActions } from '@/features/diagnostics/useSupportActions';
import { useRequest } from '@/features/session/useRequest';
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
  const { openPrivacyPage, shareDiagnostics } = useSupportActions();
  const { errorMessage, runRequest } = useRequest();

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="light" />
      <SignInHero />
      <View style={[styles.actions, { paddingBottom: insets.bottom }]}>
        {notice && <Notice {...notice} />}
        <Button label="Sign in" isLoading={isSigningIn} onPress={signIn} />
        <View>
          <Text variant="caption" color="textSecondary" align="center">
            For veterinary professionals. Dogs only.
          </Text>
          <View style={styles.links}>
            <TextLink label="Privacy" onPress={() => runRequest(openPrivacyPage)} />
            {notice?.tone === 'danger' && (
              <TextLink label="Share diagnostics" onPress={() => runRequest(shareDiagnostics)} />
            )}
          </View>
        </View>
        {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  actions: { gap: spacing.lg, paddingTop: spacing.xxxl, paddingHorizontal: spacing.gutter },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
}));
