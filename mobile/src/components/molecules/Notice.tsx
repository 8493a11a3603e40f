import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { TextLink } from '../atoms/TextLink';
import { useIsLargeText } from '../hooks/windowSize';

/** A single action whose label is at most this long is placed beside the text, not below it. */
const MAX_INLINE_LABEL_LENGTH = 10;
const ICON_SIZE = 18;

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeAction {
  label: string;
  onPress: () => unknown;
}

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: NoticeAction;
  secondaryAction?: NoticeAction;
}

export function Notice({
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  secondaryAction,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { text: textColor, icon: iconColor, tint } = TONE_COLORS[tone];
  const linkColor = tone === 'neutral' ? 'accentText' : textColor;
  const isActionInline =
    !useIsLargeText() &&
    !!action &&
    !secondaryAction &&
    action.label.length <= MAX_INLINE_LABEL_LENGTH;

  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        isActionInline && styles.inlineNotice,
        { backgroundColor: colors[tint] },
      ]}
    >
      <View style={[styles.content, isActionInline && styles.growing]}>
        <Icon name={icon} size={ICON_SIZE} color={iconColor} />
        <View style={styles.growing}>
          {title !== undefined && (
            <Text variant="captionStrong" color={textColor}>
              {title}
            </Text>
          )}
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {action && (
        <View style={!isActionInline && styles.actionRow}>
          <TextLink {...action} color={linkColor} />
          {secondaryAction && <TextLink {...secondaryAction} color={linkColor} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.button },
  inlineNotice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  growing: { flex: 1 },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    marginTop: -spacing.lg,
    marginLeft: ICON_SIZE + spacing.sm,
  },
});
