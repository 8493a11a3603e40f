import type { ReportTemplate } from '@thrum/core/records';
import {
  getAudioKey,
  listGraphedTakes,
  renderReport,
  type ReportAudio,
  type ReportContent,
  type ReportOptions,
} from '@thrum/core/report';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useAccount } from '@/store/contexts';
import { loadReportAudio } from './loadReportAudio';

type AudioLoader = (content: ReportContent, template: ReportTemplate) => Promise<ReportAudio>;

interface ReportPreview {
  /** Null until the audio has loaded or timed out. */
  html: string | null;
  isAudioMissing: boolean;
  /** Loads each set of recordings once, for both the preview and the PDF. */
  loadAudio: AudioLoader;
}

export function useReportPreview(content: ReportContent, options: ReportOptions): ReportPreview {
  const { audioStore } = useAccount();
  const { template } = options;
  const audioLoads = useRef(new Map<string, Promise<ReportAudio>>());
  const [loadedAudio, setLoadedAudio] = useState<Partial<Record<string, ReportAudio>>>({});
  const audioKey = getAudioKey(content, template);
  const audio = loadedAudio[audioKey];

  const loadAudio: AudioLoader = useCallback(
    (reportContent, reportTemplate) => {
      const key = getAudioKey(reportContent, reportTemplate);
      const audioLoad =
        audioLoads.current.get(key) ?? loadReportAudio(audioStore, reportContent, reportTemplate);
      audioLoads.current.set(key, audioLoad);
      return audioLoad;
    },
    [audioStore],
  );

  useEffect(() => {
    if (audio !== undefined) return;
    loadAudio(content, template).then((newAudio) =>
      setLoadedAudio((previousAudio) => ({ ...previousAudio, [audioKey]: newAudio })),
    );
  }, [audio, audioKey, content, template, loadAudio]);

  return useMemo(() => {
    if (audio === undefined) return { html: null, isAudioMissing: false, loadAudio };
    const takes = listGraphedTakes(content, options.template);
    return {
      html: renderReport(content, options, audio),
      isAudioMissing: takes.some(({ recording }) => !audio[recording.id]),
      loadAudio,
    };
  }, [content, options, audio, loadAudio]);
}
