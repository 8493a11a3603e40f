import type { VisitAssessment } from '@thrum/core/assessment';
import { SITE_LABELS } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradeNumber } from '@/components/atoms/GradeNumber';
import { Text } from '@/components/atoms/Text';
import { RecordingTrace } from '@/components/molecules/RecordingTrace';
import { spacing, traceHeights } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

const TRACE_DURATION_SEC = 1.1;

/** The trace and grade that count at each site, side by side. */
export function SiteOverview({ assessment }: { assessment: VisitAssessment }): ReactElement {
  return (
    <View style={styles.row}>
      {assessment.sites.map(({ site, result, takes }) => {
        const take = result ?? takes.at(0);
        return (
          <View key={site} accessible style={styles.site}>
            <Text
              variant="captionStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {SITE_LABELS[site]}
            </Text>
            <View style={styles.trace}>
              {take?.recording ? (
                <RecordingTrace
                  recording={take.recording}
                  take={take}
                  maxDurationSec={TRACE_DURATION_SEC}
                />
              ) : (
                <Text variant="axisLabel" color="textSecondary" align="center">
                  {take ? 'By ear' : 'Not assessed'}
                </Text>
              )}
            </View>
            <GradeNumber
              grade={result?.grade ?? null}
              isClear={result !== null && assessment.isClear}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  site: { flex: 1, alignItems: 'center' },
  trace: { alignSelf: 'stretch', justifyContent: 'center', minHeight: traceHeights.list },
});
