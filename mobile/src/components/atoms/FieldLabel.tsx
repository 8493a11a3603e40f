import type { ReactElement } from 'react';
import { Text } from './Text';

/** Hidden from screen readers: the control below it has the same text as its accessible name. */
export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text aria-hidden variant="overline" color="textSecondary">
      {children}
    </Text>
  );
}
