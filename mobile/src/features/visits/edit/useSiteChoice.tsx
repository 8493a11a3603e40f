import type { SiteAssessment } from '@thrum/core/assessment';
import { canReviewVisits } from '@thrum/core/clinical';
import type { Site } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import { RadioList } from '@/components/molecules/RadioList';
import { SiteTiles } from '@/components/molecules/SiteTiles';
import type { TakeChoice } from '@/services/database/Repositories';
import { useUser } from '@/store/contexts';
import { describeTake, type TakeOutline } from '../visitLabels';

interface SiteChoice {
  /** Null until a site is chosen and, if that site has a take, also the take that counts. */
  site: Site | null;
  /** Undefined when the site has no other take. */
  takeChoice?: TakeChoice;
  fields: ReactElement;
}

/** Asks where take belongs. otherSites are those of the visit that do not hold it. */
export function useSiteChoice(
  take: TakeOutline,
  otherSites: SiteAssessment[],
  initialSite: Site | null,
): SiteChoice {
  const user = useUser();
  const [site, setSite] = useState(initialSite);
  const [selectedTakeId, setSelectedTakeId] = useState<string | null>(null);

  const vetId = canReviewVisits(user) ? user.id : null;
  const recordedSites = otherSites.filter(({ isRecorded }) => isRecorded);
  const destination = recordedSites.find((entry) => entry.site === site);
  const existingTake = destination?.result ?? destination?.takes.at(0);
  // A selection lapses when otherSites changes and no longer holds that take.
  const isSelectionValid =
    existingTake && [take.id, existingTake.id].some((id) => id === selectedTakeId);
  const chosenTakeId = isSelectionValid ? selectedTakeId : null;

  function selectSite(selectedSite: Site): void {
    setSite(selectedSite);
    setSelectedTakeId(null);
  }

  const fields = (
    <>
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
          onChange={setSelectedTakeId}
        />
      )}
      {destination?.isDecided && vetId === null && (
        <Notice message="A veterinarian set this site’s grade, and only one can replace it." />
      )}
    </>
  );
  if (chosenTakeId === null) return { site: existingTake ? null : site, fields };
  const takeId = chosenTakeId === take.id ? null : chosenTakeId;
  return { site, takeChoice: { takeId, vetId }, fields };
}
