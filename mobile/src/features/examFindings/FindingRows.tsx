import { listFindingFlags } from '@thrum/core/assessment';
import { RHYTHM_LABELS, SITE_LABELS } from '@thrum/core/clinical';
import {
  NO_EXAM_FINDINGS,
  precordialThrillSchema,
  SITES,
  type ExamFindings,
  type PrecordialThrill,
  type Rhythm,
  type Site,
} from '@thrum/core/records';
import { NOT_ASSESSED } from '@thrum/core/summary';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldBox, useFocusState } from '@/components/atoms/FieldBox';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { TextInput, type TextInputProps } from '@/components/atoms/TextInput';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import type { FindingsFormControl } from './findingsFormSchema';

const ANSWER_LABELS = { false: 'No', true: 'Yes' };
const ENTERED_RHYTHMS = ['regular', 'sinus_arrhythmia', 'irregular'] as const;
const THRILL_OPTION_LABELS: Record<PrecordialThrill, string> = {
  none: 'None',
  palpable: 'Palpable',
  audible_off_chest: 'Off chest',
};

export function raisesFlag(findings: Partial<ExamFindings>): boolean {
  return listFindingFlags({ ...NO_EXAM_FINDINGS, ...findings }).length > 0;
}

interface RowProps {
  label: string;
  caption?: string;
  /** Replaces caption. */
  isFlagged?: boolean;
  error?: string;
  children?: ReactNode;
}

/** The control moves below the label when the two do not fit side by side. */
function Row({ label, caption, isFlagged = false, error, children }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {(isFlagged || caption !== undefined) && (
          <View style={styles.caption}>
            {isFlagged && <Icon name="warning" size={14} color="warningText" />}
            <Text
              variant={isFlagged ? 'captionStrong' : 'caption'}
              color={isFlagged ? 'warningText' : 'textSecondary'}
            >
              {isFlagged ? 'Flags this visit' : caption}
            </Text>
          </View>
        )}
      </View>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger" style={styles.fullWidth}>
          {error}
        </Text>
      )}
    </View>
  );
}

interface AnswerRowProps {
  control: FindingsFormControl;
  name: 'hasThrill' | 'hasGallop' | 'hasPulseDeficit' | 'hasCough' | 'hasFainting';
  label: string;
}

export function AnswerRow({ control, name, label }: AnswerRowProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  const answer = value === null ? null : (`${value}` as const);
  return (
    <Row
      label={label}
      caption={value === null ? NOT_ASSESSED : undefined}
      isFlagged={raisesFlag({ [name]: value })}
    >
      <SegmentedControl
        label={label}
        size="inline"
        options={['false', 'true']}
        optionLabels={ANSWER_LABELS}
        value={answer}
        onChange={(option) => onChange(option === answer ? null : option === 'true')}
      />
    </Row>
  );
}

export function ThrillSiteRows({ control }: { control: FindingsFormControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'thrills' });

  function setThrill(site: Site, strength: PrecordialThrill): void {
    const otherThrills = field.value.filter((thrill) => thrill.site !== site);
    field.onChange(strength === 'none' ? otherThrills : [...otherThrills, { site, strength }]);
  }

  return (
    <View style={styles.sites}>
      {SITES.map((site) => (
        <View key={site} style={styles.siteRow}>
          <Text variant="captionStrong">{SITE_LABELS[site]}</Text>
          <SegmentedControl
            label={`Thrill at ${site}`}
            size="inline"
            options={precordialThrillSchema.options}
            optionLabels={THRILL_OPTION_LABELS}
            value={field.value.find((thrill) => thrill.site === site)?.strength ?? 'none'}
            onChange={(strength) => setThrill(site, strength)}
          />
        </View>
      ))}
      <Text
        role={fieldState.error && 'alert'}
        variant="caption"
        color={fieldState.error ? 'danger' : 'textSecondary'}
      >
        {fieldState.error?.message ?? 'Off chest: also heard with the chestpiece lifted.'}
      </Text>
    </View>
  );
}

interface RhythmRowProps {
  control: FindingsFormControl;
  measuredRhythm: Rhythm | null;
}

export function RhythmRow({ control, measuredRhythm }: RhythmRowProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'rhythm' }).field;
  const unansweredCaption = value === null ? NOT_ASSESSED : undefined;
  return (
    <Row
      label="Rhythm"
      caption={
        measuredRhythm === null
          ? unansweredCaption
          : `In the recordings: ${RHYTHM_LABELS[measuredRhythm].toLowerCase()}`
      }
    >
      <View style={styles.fullWidth}>
        <SegmentedControl
          label="Rhythm"
          options={ENTERED_RHYTHMS}
          optionLabels={RHYTHM_LABELS}
          value={value}
          onChange={(rhythm) => onChange(rhythm === value ? null : rhythm)}
        />
      </View>
    </Row>
  );
}

interface NumberRowProps extends Pick<RowProps, 'label' | 'caption' | 'isFlagged'> {
  control: FindingsFormControl;
  name: 'weight' | 'sleepingBreaths';
  unit: string;
  inputMode: TextInputProps['inputMode'];
}

export function NumberRow({
  control,
  name,
  unit,
  inputMode,
  ...rowProps
}: NumberRowProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, focusHandlers] = useFocusState({ onBlur });
  return (
    <Row {...rowProps} error={error?.message}>
      <View style={styles.input}>
        <FieldBox isFocused={isFocused} hasError={!!error}>
          <TextInput
            ref={ref}
            aria-label={rowProps.label}
            accessibilityHint={error?.message ?? unit}
            inputMode={inputMode}
            placeholder="–"
            value={value}
            onChangeText={onChange}
            {...focusHandlers}
            style={styles.inputText}
          />
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.unit}
          >
            {unit}
          </Text>
        </FieldBox>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fullWidth: { width: '100%' },
  sites: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  siteRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  input: { width: 140 },
  inputText: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  unit: { paddingRight: spacing.md },
});
