import type { Flag } from '@thrum/core/assessment';
import type { ReactElement } from 'react';
import { Icon } from '../atoms/Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

/** Each flag with what to do next. Renders nothing when flags is empty. */
export function FlagList({ flags }: { flags: Flag[] }): ReactElement | null {
  if (flags.length === 0) return null;
  return (
    <ListCard>
      {flags.map(({ label, advice }) => (
        <ListRow
          key={label}
          leading={<Icon name="warning" size={18} color="warningText" />}
          title={label}
          subtitle={advice}
        />
      ))}
    </ListCard>
  );
}
