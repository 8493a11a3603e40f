import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { sizes } from '@/theme/layout';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => unknown;
  color?: ColorName;
}

/** A minor action. Its box is a full touch target, so it needs no vertical margin. */
export function TextLink({ label, onPress, color = 'accent' }: TextLinkProps): ReactElement {
  return (
    <Pressable feedback="opacity" onPress={onPress} style={styles.link}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
