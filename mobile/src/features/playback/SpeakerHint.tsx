import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { spacing } from '@/theme/layout';

export function SpeakerHint(): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon name="headset-outline" size={16} color="accentText" />
      <Text variant="caption" color="accentText" style={styles.text}>
        Speaker volume limited. Use headphones.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
