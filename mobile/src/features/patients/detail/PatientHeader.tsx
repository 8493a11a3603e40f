import type { Patient } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/atoms/IconButton';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

/** A longer name is set in a smaller style. */
const MAX_TITLE_NAME_LENGTH = 12;

interface PatientHeaderProps {
  patient: Patient;
  onBack: () => void;
  onEdit: () => void;
}

export function PatientHeader({ patient, onBack, onEdit }: PatientHeaderProps): ReactElement {
  const { name, practiceId, ownerLabel } = patient;
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" iconSize={26} label="Back" onPress={onBack} />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={name.length > MAX_TITLE_NAME_LENGTH ? 'subtitle' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.text}
        >
          {name}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.text}
        >
          {joinParts([practiceId && `ID ${practiceId}`, ownerLabel])}
        </Text>
      </View>
      <Pressable feedback="opacity" onPress={onEdit} style={styles.action}>
        <Text
          variant="bodyStrong"
          color="accentText"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Edit
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.navigationBar,
    paddingVertical: 2,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
