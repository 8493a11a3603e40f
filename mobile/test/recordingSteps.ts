import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from './pressControl';

/** Emits audio from the fake stethoscope until text is on the screen. */
export async function emitUntilText(stethoscope, text) {
  await waitFor(() => {
    stethoscope.emitAudio(0.6);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
}

/** Waits for the live trace, presses Record and emits durationSec of audio. */
export async function recordAudio(stethoscope, durationSec) {
  await emitUntilText(stethoscope, 'Live');
  await pressControl('Record');
  await act(() => stethoscope.emitAudio(durationSec));
}
