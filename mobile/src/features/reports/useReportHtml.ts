import type { ReportTemplate } from '@thrum/core/records';
import { listGraphedSites, type ReportAudio } from '@thrum/core/report';
import { useEffect, useMemo, useState } from 'react';
import { useAccount, useUser } from '@/store/contexts';
import { loadReportAudio } from './loadReportAudio';
import { renderDraft, type ReportDraft } from './reportDraft';
import type { VisitReports } from './useVisitReports';

type AudioCache = Partial<Record<ReportTemplate, { contentDigest: string; audio: ReportAudio }>>;

interface ReportHtml {
  /** Null until the audio for the current content has loaded or timed out. */
  html: string | null;
  isAudioMissing: boolean;
}

export function useReportHtml(
  { content, contentDigest }: VisitReports,
  draft: ReportDraft,
): ReportHtml {
  const { audioStore } = useAccount();
  const user = useUser();
  const { template } = draft;
  const [audioCache, setAudioCache] = useState<AudioCache>({});
  const cacheEntry = audioCache[template];
  const audio = cacheEntry?.contentDigest === contentDigest ? cacheEntry.audio : null;

  useEffect(() => {
    if (audio !== null) return;
    let isCurrent = true;
    loadReportAudio(audioStore, content, template).then((loadedAudio) => {
      const loadedEntry = { contentDigest, audio: loadedAudio };
      if (isCurrent) setAudioCache((current) => ({ ...current, [template]: loadedEntry }));
    });
    return () => {
      isCurrent = false;
    };
  }, [audioStore, content, contentDigest, template, audio]);

  return useMemo(() => {
    if (audio === null) return { html: null, isAudioMissing: false };
    const sites = listGraphedSites(content, draft.template);
    return {
      html: renderDraft(draft, content, user, audio),
      isAudioMissing: sites.some(({ recording }) => !audio[recording.id]),
    };
  }, [draft, content, user, audio]);
}
