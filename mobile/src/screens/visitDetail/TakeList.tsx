import type { SiteAssessment, Take, VisitAssessment } from '@thrum/core/assessment';
import { LOW_CONFIDENCE_LABEL, SITE_LABELS } from '@thrum/core/clinical';
import type { Recording } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/atoms/IconTile';
import { PlayButton } from '@/components/atoms/PlayButton';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { GradeSummary } from '@/components/molecules/GradeSummary';
import { ListCard } from '@/components/molecules/ListCard';
import { RecordingTrace } from '@/components/molecules/RecordingTrace';
import { Section } from '@/components/molecules/Section';
import { SpeakerHint } from '@/features/playback/SpeakerHint';
import { usePlayback } from '@/features/playback/usePlayback';
import { TAKE_STATUS_LABELS } from '@/features/visits/visitLabels';
import { formatTime } from '@/formatting/dates';
import { sizes, spacing } from '@/theme/layout';

const TRACE_DURATION_SEC = 2.4;
const TRACE_HEIGHT = 28;

interface TakeListProps {
  assessment: VisitAssessment;
  /** Returns undefined for a take that cannot be opened. */
  getTakeAction: (take: Take) => (() => void) | undefined;
}

function getMainTake({ result, takes }: SiteAssessment): Take | undefined {
  return result ?? takes.find(({ status }) => status !== 'too_short') ?? takes.at(0);
}

function getQualifier(
  take: Take,
  site: SiteAssessment,
  assessment: VisitAssessment,
): string | false {
  if (take.status !== 'graded') return TAKE_STATUS_LABELS[take.status];
  if (take === site.pendingRetake) return 'Awaits a vet';
  if (take.isLowConfidence) return LOW_CONFIDENCE_LABEL;
  if (take.gradeSource === 'by_ear') return 'By ear';
  if (take.gradeSource === 'adjusted') return 'Adjusted';
  if (take !== site.result) return false;
  if (site.isRadiating) return 'Probably radiating';
  const hasOtherSite = assessment.sites.some((otherSite) => otherSite !== site && otherSite.result);
  return take === assessment.loudestTake && take.grade !== 0 && hasOtherSite && 'Loudest';
}

/** The take that stands for each site, and below them the others. */
export function TakeList({ assessment, getTakeAction }: TakeListProps): ReactElement {
  const renderRows = (isMain: boolean): ReactElement[] =>
    assessment.sites.flatMap((site) =>
      site.takes
        .filter((take) => (take === getMainTake(site)) === isMain)
        .map((take) => (
          <TakeRow
            key={take.id}
            take={take}
            details={joinParts([
              site.takes.length > 1 && formatTime(take.createdAt),
              getQualifier(take, site, assessment),
            ])}
            isClear={isMain && assessment.isClear}
            onOpen={getTakeAction(take)}
          />
        )),
    );
  const mainRows = renderRows(true);
  const otherRows = renderRows(false);

  return (
    <>
      {mainRows.length > 0 && <ListCard>{mainRows}</ListCard>}
      {otherRows.length > 0 && (
        <Section label="Takes that don’t count">
          <ListCard>{otherRows}</ListCard>
        </Section>
      )}
    </>
  );
}

interface TakeRowProps {
  take: Take;
  details: string;
  isClear: boolean;
  onOpen: (() => void) | undefined;
}

function TakeRow({ take, details, isClear, onOpen }: TakeRowProps): ReactElement {
  const { recording, status } = take;
  const content = (
    <>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong">{SITE_LABELS[take.site]}</Text>
          <Text variant="caption" color={status === 'failed' ? 'dangerText' : 'textSecondary'}>
            {details}
          </Text>
        </View>
        {recording && (
          <RecordingTrace
            recording={recording}
            take={take}
            height={TRACE_HEIGHT}
            color={status === 'unreadable' ? 'iconMuted' : 'trace'}
            maxDurationSec={TRACE_DURATION_SEC}
          />
        )}
      </View>
      <View style={styles.grade}>
        <GradeSummary grade={take.grade} isClear={isClear} />
      </View>
    </>
  );
  const summary = onOpen ? (
    <Pressable feedback="opacity" onPress={onOpen} style={styles.summary}>
      {content}
    </Pressable>
  ) : (
    <View style={styles.summary}>{content}</View>
  );

  if (recording) return <PlayableRow recording={recording}>{summary}</PlayableRow>;
  return (
    <View style={styles.row}>
      <IconTile name="ear-outline" tone="neutral" size={sizes.touchTarget} />
      {summary}
    </View>
  );
}

function PlayableRow(props: { recording: Recording; children: ReactNode }): ReactElement {
  const { recording, children } = props;
  const { isPlaying, isLoading, isOutputLimited, togglePlayback } = usePlayback(recording);
  return (
    <View style={isOutputLimited && styles.rowWithHint}>
      <View style={styles.row}>
        <PlayButton
          label={`${recording.site} recording`}
          variant="tinted"
          isPlaying={isPlaying}
          isLoading={isLoading}
          onPress={togglePlayback}
        />
        {children}
      </View>
      {isOutputLimited && <SpeakerHint />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginLeft: -spacing.xs },
  rowWithHint: { paddingBottom: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.inputRow,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  grade: { minWidth: 78 },
});
