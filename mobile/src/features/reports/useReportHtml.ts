import type { ReportTemplate } from '@thrum/core/records';
import {
  listGraphedSites,
  renderReport,
  type ReportAudio,
  type ReportContent,
  type ReportOptions,
} from '@thrum/core/report';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '@/features/session/sessionContext';
import { loadReportAudio } from './loadReportAudio';

type AudioByTemplate = Partial<Record<ReportTemplate, ReportAudio>>;

interface ReportHtml {
  /** Null until the audio has loaded or timed out. */
  html: string | null;
  isAudioMissing: boolean;
}

export function useReportHtml(content: ReportContent, options: ReportOptions): ReportHtml {
  const { sync } = useAccount();
  const { template } = options;
  const [audioByTemplate, setAudioByTemplate] = useState<AudioByTemplate>({});
  const audio = audioByTemplate[template];

  useEffect(() => {
    let isCurrent = true;
    loadReportAudio(sync, content, template).then((loadedAudio) => {
      if (isCurrent) setAudioByTemplate((current) => ({ ...current, [template]: loadedAudio }));
    });
    return () => {
      isCurrent = false;
    };
  }, [sync, content, template]);

  return useMemo(() => {
    if (audio === undefined) return { html: null, isAudioMissing: false };
    const sites = listGraphedSites(content, options.template);
    return {
      html: renderReport(content, options, audio),
      isAudioMissing: sites.some(({ recording }) => !audio[recording.id]),
    };
  }, [content, options, audio]);
}
