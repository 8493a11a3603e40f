import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Control } from '../controls/controls';
import { TEST_LOGINS } from '../server/testLogins';

/** Equals the breakpoint in preview.css, below which the app fills the window. */
const MIN_WINDOW_WIDTH = 800;

interface ControlPanelProps {
  controls: Control[];
  onShareFiles: () => unknown;
}

export function ControlPanel({ controls, onShareFiles }: ControlPanelProps): ReactElement | null {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;

  return (
    <aside className="controls">
      <h2>Development controls</h2>
      {controls.map((control) => (
        <label key={control.label}>
          {control.label}
          <select onChange={(event) => control.selectOption(event.target.value)}>
            {control.options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={onShareFiles}>Share files with Thrum…</button>
      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({ email, password }) => (
        <p key={email}>
          <b>{email}</b>
          <br />
          {password}
        </p>
      ))}
    </aside>
  );
}
