import { useTransition, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import type { IconName } from '@/components/atoms/Icon';
import { IconTile } from '@/components/atoms/IconTile';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { RowContent } from '@/components/molecules/RowContent';
import { spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { SMALL_LIVE_CARD_HEIGHT } from './LiveCard';

interface PromptAction {
  label: string;
  onPress: () => void | Promise<void>;
}

interface PromptCardProps {
  tone?: 'accent' | 'warning';
  icon: IconName;
  title: string;
  message: string;
  /** Shows a spinner until onPress settles. */
  action: PromptAction;
  secondaryAction?: PromptAction;
}

/** As tall as the live card that it replaces, so that connecting moves nothing. */
export function PromptCard({
  tone = 'accent',
  icon,
  title,
  message,
  action,
  secondaryAction,
}: PromptCardProps): ReactElement {
  const styles = useStyles();
  const [isPending, startTransition] = useTransition();
  const isWarning = tone === 'warning';

  return (
    <Card role={isWarning ? 'alert' : undefined} style={[styles.card, isWarning && styles.warning]}>
      <RowContent
        title={title}
        subtitle={message}
        leading={<IconTile name={icon} tone={isWarning ? 'neutral' : tone} />}
      />
      <ButtonRow>
        {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        <Button
          label={action.label}
          size="medium"
          isLoading={isPending}
          onPress={() => startTransition(action.onPress)}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: SMALL_LIVE_CARD_HEIGHT,
    paddingTop: spacing.md,
  },
  warning: { borderColor: colors.warningTint, backgroundColor: colors.banner },
}));
