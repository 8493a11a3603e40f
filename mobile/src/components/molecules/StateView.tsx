import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import type { IconName } from '../atoms/Icon';
import { StateIcon } from '../atoms/StateIcon';
import { Text } from '../atoms/Text';

interface StateViewProps {
  icon?: IconName;
  /** Drawn when there is no icon. */
  illustration?: ReactNode;
  tone?: Tone;
  title: string;
  message?: string;
  /** Actions below the message. */
  children?: ReactNode;
}

/** Explains an empty, blocked or failed state, centered in the free height of its parent. */
export function StateView({
  icon,
  illustration,
  tone = 'accent',
  title,
  message,
  children,
}: StateViewProps): ReactElement {
  return (
    <View style={styles.view}>
      {icon ? <StateIcon name={icon} tone={tone} /> : illustration}
      <View style={styles.texts}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  message: { paddingHorizontal: spacing.xl },
});
