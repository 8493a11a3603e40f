import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import type { IconName } from '@/components/atoms/Icon';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';

/** Something to do with a visit, which is shown in the footer or in a list. */
export interface VisitAction {
  label: string;
  icon: IconName;
  /** Shown only in a list. */
  detail?: string;
  isLoading?: boolean;
  onPress: () => unknown;
}

interface FooterActions {
  primary: VisitAction;
  secondary?: VisitAction;
}

export interface ArrangedActions {
  footerActions: FooterActions;
  linkActions: VisitAction[];
}

type Candidates = (VisitAction | false | null | undefined)[];

/**
 * Pins the first of primaryCandidates, or else fallback, and the first other one of
 * secondaryCandidates. The links are the linkCandidates that are not pinned.
 */
export function arrangeActions(candidates: {
  primaryCandidates: Candidates;
  fallback: VisitAction;
  secondaryCandidates: Candidates;
  linkCandidates: Candidates;
}): ArrangedActions {
  const listActions = (list: Candidates): VisitAction[] => list.flatMap((action) => action || []);
  const primaryAction = listActions(candidates.primaryCandidates).at(0) ?? candidates.fallback;
  const secondaryAction = listActions(candidates.secondaryCandidates).find(
    (action) => action !== primaryAction,
  );
  return {
    footerActions: { primary: primaryAction, secondary: secondaryAction },
    linkActions: listActions(candidates.linkCandidates).filter(
      (action) => action !== primaryAction && action !== secondaryAction,
    ),
  };
}

/** A press can replace either button under the finger, so both ignore a double tap. */
export function ActionFooter({ primary, secondary }: FooterActions): ReactElement {
  return (
    <ButtonRow>
      {secondary && (
        <Button
          key={secondary.label}
          label={secondary.label}
          variant="secondary"
          size="large"
          isLoading={secondary.isLoading}
          ignoresDoubleTap
          onPress={secondary.onPress}
        />
      )}
      <Button key={primary.label} {...primary} ignoresDoubleTap />
    </ButtonRow>
  );
}

export function ActionList({ actions }: { actions: VisitAction[] }): ReactElement | null {
  if (actions.length === 0) return null;
  return (
    <ListCard>
      {actions.map(({ label, icon, detail, onPress }) => (
        <ListRow key={label} icon={icon} title={label} value={detail} onPress={onPress} />
      ))}
    </ListCard>
  );
}
