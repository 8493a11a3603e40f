import { MAX_GAIN, MIN_GAIN } from '@thrum/core/records';
import type { ReactElement } from 'react';
import type { SliderProps } from '../atoms/Slider';
import { SliderRow } from './SliderRow';

export function formatGain(gain: number): string {
  return `${gain}×`;
}

export function GainRow(
  props: Pick<SliderProps, 'value' | 'onChange' | 'onChangeEnd'>,
): ReactElement {
  return (
    <SliderRow label="Gain" min={MIN_GAIN} max={MAX_GAIN} formatValue={formatGain} {...props} />
  );
}
