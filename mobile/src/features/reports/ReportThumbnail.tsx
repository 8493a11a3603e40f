import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/atoms/Icon';
import { Pressable } from '@/components/atoms/Pressable';
import { Skeleton } from '@/components/atoms/Skeleton';
import { Text } from '@/components/atoms/Text';
import { useServices } from '@/store/contexts';
import { radii, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

const MIN_HEIGHT = 220;
const DRAFT_BADGE_LABEL = 'Draft: not reviewed';

interface ReportThumbnailProps {
  /** Null while the report is being built. */
  html: string | null;
  isDraft: boolean;
  onPress: () => void;
}

export function ReportThumbnail({ html, isDraft, onPress }: ReportThumbnailProps): ReactElement {
  const styles = useStyles();
  const { HtmlPreview } = useServices();

  if (html === null) {
    return (
      <View style={styles.backdrop}>
        <View style={styles.page}>
          <Skeleton height={2 * MIN_HEIGHT} radius={0} />
        </View>
      </View>
    );
  }
  return (
    <Pressable
      aria-label="Preview"
      accessibilityHint={isDraft ? DRAFT_BADGE_LABEL : undefined}
      feedback="opacity"
      onPress={onPress}
      style={styles.backdrop}
    >
      <View aria-hidden style={styles.page}>
        <HtmlPreview html={html} isInteractive={false} />
      </View>
      <View style={styles.badges}>
        <View style={styles.previewBadge}>
          <Icon name="expand-outline" size={16} color="onPrimary" />
          <Text variant="bodyStrong" color="onPrimary">
            Preview
          </Text>
        </View>
        {isDraft && (
          <View style={styles.draftBadge}>
            <Text variant="captionStrong" color="warningText">
              {DRAFT_BADGE_LABEL}
            </Text>
          </View>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    borderRadius: radii.card,
    backgroundColor: colors.illustrationFill,
  },
  page: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.xxxl,
    bottom: 0,
    left: spacing.xxxl,
    overflow: 'hidden',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    pointerEvents: 'none',
  },
  badges: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: 'auto',
    padding: spacing.sm,
  },
  draftBadge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.banner,
  },
  previewBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
