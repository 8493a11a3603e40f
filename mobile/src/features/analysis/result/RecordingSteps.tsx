import {
  RECORDING_STEP_LABELS,
  type RecordingAdvice,
  type RecordingStep,
} from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/atoms/Icon';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';

const STEP_ICONS: Record<RecordingStep, IconName> = {
  check_stethoscope: 'power-outline',
  hold_steady: 'hand-left-outline',
  find_beat: 'locate-outline',
  find_thrill: 'locate-outline',
  correct_thrill: 'create-outline',
  wait_for_panting: 'time-outline',
  quiet_room: 'thermometer-outline',
  cancel_noise: 'volume-mute-outline',
  record_longer: 'timer-outline',
  count_rate: 'heart-outline',
  listen_by_ear: 'ear-outline',
  use_stethoscope: 'options-outline',
};

export function RecordingSteps({ steps }: Pick<RecordingAdvice, 'steps'>): ReactElement {
  return (
    <Section label="For a clearer recording">
      <ListCard>
        {steps.map((step) => (
          <ListRow
            key={step}
            size="compact"
            icon={STEP_ICONS[step]}
            title={RECORDING_STEP_LABELS[step]}
          />
        ))}
      </ListCard>
    </Section>
  );
}
