import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getInitials } from '@/formatting/text';
import { useTheme } from '@/theme/useTheme';
import { Text } from './Text';

const LARGE_AVATAR_SIZE = 64;

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 52 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.brandHighlight, colors.brand]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Text
        variant={size >= LARGE_AVATAR_SIZE ? 'title' : 'subtitle'}
        color="onBrand"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
