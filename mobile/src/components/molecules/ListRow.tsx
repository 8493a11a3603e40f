import type { ReactElement } from 'react';
import { Chevron } from '../atoms/Chevron';
import { Icon, type IconName } from '../atoms/Icon';
import { Pressable } from '../atoms/Pressable';
import { RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends Omit<RowContentProps, 'titleColor'> {
  icon?: IconName;
  onPress?: () => unknown;
  /** Defaults to true for a pressable row that is not destructive. */
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  icon,
  onPress,
  isDestructive = false,
  hasChevron = onPress !== undefined && !isDestructive,
  leading,
  trailing,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = (
    <RowContent
      {...contentProps}
      titleColor={isDestructive ? 'danger' : 'textPrimary'}
      leading={icon ? <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} /> : leading}
      trailing={
        <>
          {trailing}
          {hasChevron && <Chevron />}
        </>
      }
    />
  );

  if (!onPress) return content;
  return (
    <Pressable feedback="opacity" onPress={onPress}>
      {content}
    </Pressable>
  );
}
