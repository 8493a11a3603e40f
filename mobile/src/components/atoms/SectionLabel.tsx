import type { ReactElement, ReactNode } from 'react';
import { Text } from './Text';

export function SectionLabel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="textSecondary">
      {children}
    </Text>
  );
}
