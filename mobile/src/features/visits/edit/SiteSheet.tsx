import { chooseTake, moveRecording } from '@thrum/core/assessment';
import { canReviewVisits } from '@thrum/core/clinical';
import type { Site, Visit } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { RadioList } from '@/components/molecules/RadioList';
import { SiteTiles } from '@/components/molecules/SiteTiles';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useUser } from '@/store/contexts';
import { describeTake } from '../visitLabels';
import type { AssessedRecording } from '../VisitLoader';
import { useVisitEditor } from '../visitsApi';

interface SiteSheetProps extends Pick<AssessedRecording, 'visit' | 'assessment' | 'take'> {
  onClose: () => void;
}

/** Moves a recording to another site. If that site has a take, the user chooses which counts. */
export function SiteSheet({ visit, assessment, take, onClose }: SiteSheetProps): ReactElement {
  const user = useUser();
  const editVisit = useVisitEditor(visit.id);
  const [site, setSite] = useState(take.site);
  const [chosenTakeId, setChosenTakeId] = useState<string | null>(null);

  const vetId = canReviewVisits(user) ? user.id : null;
  const recordedSites = assessment.sites.filter(
    (entry) => entry.isRecorded && entry.site !== take.site,
  );
  const destination = recordedSites.find((entry) => entry.site === site);
  const existingTake = destination?.result ?? destination?.takes.at(0);

  function selectSite(selectedSite: Site): void {
    setSite(selectedSite);
    setChosenTakeId(null);
  }

  function applyMove(storedVisit: Visit): Visit {
    const editedVisit = moveRecording(storedVisit, take.id, site);
    return chosenTakeId === null ? editedVisit : chooseTake(editedVisit, chosenTakeId, vetId);
  }

  return (
    <BottomSheet
      title="Change site"
      subtitle="Where was the chestpiece?"
      onClose={onClose}
      footer={
        <Button
          label="Save site"
          disabled={site === take.site || (existingTake !== undefined && chosenTakeId === null)}
          onPress={async () => (await editVisit(applyMove)) && onClose()}
        />
      }
    >
      <SiteTiles
        value={site}
        recordedSites={recordedSites.map((entry) => entry.site)}
        onChange={selectSite}
      />
      {existingTake && (
        <RadioList
          label={`Which counts at ${site}?`}
          options={[take.id, existingTake.id]}
          optionLabels={{
            [take.id]: `This take, ${describeTake(take)}`,
            [existingTake.id]: `The other take, ${describeTake(existingTake)}`,
          }}
          value={chosenTakeId ?? ''}
          onChange={setChosenTakeId}
        />
      )}
      {destination?.isDecided && vetId === null && (
        <Notice message="A veterinarian set this site’s grade, and only one can replace it." />
      )}
    </BottomSheet>
  );
}
