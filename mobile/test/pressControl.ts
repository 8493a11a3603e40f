import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control exists and is enabled, then presses it with no coordinates. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The default coordinates are the same for every control, so two presses would be a double tap.
  await fireEvent.press(control, { nativeEvent: { pageX: undefined } });
}
