import {
  listRecordedSites,
  renderReport,
  type ReportAudio,
  type ReportContent,
  type ReportOptions,
} from '@thrum/core/report';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '@/features/session/sessionContext';
import { loadReportAudio } from './loadReportAudio';

interface ReportHtml {
  /** Null until the audio has loaded or timed out. */
  html: string | null;
  isAudioMissing: boolean;
}

export function useReportHtml(content: ReportContent, options: ReportOptions): ReportHtml {
  const { sync } = useAccount();
  const [audio, setAudio] = useState<ReportAudio | null>(null);

  useEffect(() => {
    let isCurrent = true;
    loadReportAudio(sync, content).then((loadedAudio) => isCurrent && setAudio(loadedAudio));
    return () => {
      isCurrent = false;
    };
  }, [sync, content]);

  return useMemo(() => {
    if (audio === null) return { html: null, isAudioMissing: false };
    return {
      html: renderReport(content, options, audio),
      isAudioMissing: listRecordedSites(content).some(({ recording }) => !audio[recording.id]),
    };
  }, [content, options, audio]);
}
