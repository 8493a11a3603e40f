import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
