import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Card } from '../atoms/Card';
import { Divider } from '../atoms/Divider';

/** A card with a divider between each pair of direct children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="horizontal">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
