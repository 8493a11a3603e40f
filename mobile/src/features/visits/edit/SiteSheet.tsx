import { chooseTake, moveRecording } from '@thrum/core/assessment';
import type { Visit } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import type { AssessedRecording } from '../VisitLoader';
import { useVisitEditor } from '../visitsApi';
import { useSiteChoice } from './useSiteChoice';

interface SiteSheetProps extends Pick<AssessedRecording, 'visit' | 'assessment' | 'take'> {
  onClose: () => void;
}

/** Moves a recording to another site. If that site has a take, the user chooses which counts. */
export function SiteSheet({ visit, assessment, take, onClose }: SiteSheetProps): ReactElement {
  const editVisit = useVisitEditor(visit.id);
  const otherSites = assessment.sites.filter((entry) => entry.site !== take.site);
  const { site, takeChoice, fields } = useSiteChoice(take, otherSites, take.site);

  function applyMove(storedVisit: Visit): Visit {
    const editedVisit = moveRecording(storedVisit, take.id, site ?? take.site);
    return takeChoice
      ? chooseTake(editedVisit, takeChoice.takeId ?? take.id, takeChoice.vetId)
      : editedVisit;
  }

  return (
    <BottomSheet
      title="Change site"
      subtitle="Where was the chestpiece?"
      onClose={onClose}
      footer={
        <Button
          label="Save site"
          disabled={site === null || site === take.site}
          onPress={async () => (await editVisit(applyMove)) && onClose()}
        />
      }
    >
      {fields}
    </BottomSheet>
  );
}
