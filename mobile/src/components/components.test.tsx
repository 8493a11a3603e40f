import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { BackHandler, Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RenderErrorView } from '@/navigation/RenderErrorView';
import { useHapticsSuspension } from '@/theme/haptics';
import { pressControl } from '../../test/pressControl';
import { Button } from './atoms/Button';
import { Slider } from './atoms/Slider';
import { useDialogControl } from './hooks/useDialogControl';
import { ListRow } from './molecules/ListRow';
import { useToast } from './molecules/Toast';
import { ConfirmDialog } from './organisms/ConfirmDialog';
import { RecordingLengthSheet } from './organisms/RecordingLengthSheet';
import { OverlayHost } from './templates/OverlayHost';
import * as Haptics from 'expo-haptics';

jest.mock('expo-haptics');

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <OverlayHost>{children}</OverlayHost>
    </GestureHandlerRootView>
  );
}

const renderInHost = (element) => render(element, { wrapper: Providers });

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('Button', () => {
  it.each([
    { isSuspended: false, expectedCount: 1 },
    { isSuspended: true, expectedCount: 0 },
  ])(
    'plays $expectedCount haptics when isSuspended is $isSuspended',
    async ({ isSuspended, expectedCount }) => {
      function StopButton() {
        useHapticsSuspension(isSuspended);
        return <Button label="Stop" onPress={jest.fn()} />;
      }
      await renderInHost(<StopButton />);

      await pressControl('Stop');

      expect(Haptics.impactAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('Slider', () => {
  it.each([
    ['increment', 12, 13],
    ['decrement', 12, 11],
    ['increment', 40, 40],
  ])('applies a screen reader %s to %d', async (actionName, value, expectedValue) => {
    const onChangeEnd = jest.fn();
    await renderInHost(
      <Slider
        label="Gain"
        value={value}
        min={1}
        max={40}
        onChange={jest.fn()}
        onChangeEnd={onChangeEnd}
      />,
    );

    await fireEvent(screen.getByLabelText('Gain'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(onChangeEnd).toHaveBeenCalledWith(expectedValue);
  });
});

describe('ListRow', () => {
  it.each([
    [1, 1],
    [2, undefined],
  ])('at fontScale %d limits its value to %s lines', async (fontScale, expectedLineCount) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 360, height: 640, scale: 2, fontScale });

    await renderInHost(<ListRow title="Likely cause" value="Mitral regurgitation" />);

    expect(screen.getByText('Mitral regurgitation').props.numberOfLines).toBe(expectedLineCount);
  });
});

describe('ConfirmDialog', () => {
  function ScreenWithDialog() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <>
        <Button label="Add patient" onPress={jest.fn()} />
        {isOpen && (
          <ConfirmDialog
            title="Delete Rex?"
            message="This is permanent."
            confirmLabel="Delete"
            onConfirm={jest.fn()}
            onClose={() => setIsOpen(false)}
          />
        )}
      </>
    );
  }

  it('hides the screen behind it from screen readers', async () => {
    await renderInHost(<ScreenWithDialog />);

    expect(screen.queryByRole('button', { name: 'Add patient' })).toBeNull();
  });

  it('exposes the screen again after Cancel', async () => {
    await renderInHost(<ScreenWithDialog />);

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Add patient' })).toBeOnTheScreen();
  });

  it('consumes Android Back and closes', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderInHost(<ScreenWithDialog />);
    const [, handleBackPress] = addListener.mock.lastCall;

    expect(await act(handleBackPress)).toBe(true);
    expect(screen.queryByText('Delete Rex?')).toBeNull();
  });
});

describe('useDialogControl', () => {
  it('calls onClosed once, after the dialog has unmounted', async () => {
    const events = [];
    function Dialog({ onPress }) {
      useEffect(() => () => events.push('unmounted'), []);
      return <Button label="Close" onPress={onPress} />;
    }
    function Parent() {
      const dialog = useDialogControl();
      if (!dialog.isOpen) return <Button label="Open" onPress={dialog.open} />;
      return <Dialog onPress={() => dialog.close(() => events.push('closed'))} />;
    }
    await render(<Parent />);
    await pressControl('Open');

    await pressControl('Close');

    expect(events).toEqual(['unmounted', 'closed']);
  });
});

describe('RecordingLengthSheet', () => {
  it('saves the selected length', async () => {
    const onSave = jest.fn();
    await renderInHost(<RecordingLengthSheet lengthSec={15} onSave={onSave} onClose={jest.fn()} />);

    await fireEvent.press(screen.getByRole('radio', { name: '30 s' }));
    await pressControl('Save');

    expect(onSave).toHaveBeenCalledWith(30);
  });
});

describe('useToast', () => {
  function SaveButton() {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast('Saved')} />;
  }

  it('shows the message', async () => {
    await renderInHost(<SaveButton />);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Saved');
  });

  it('hides the message after its timeout', async () => {
    jest.useFakeTimers();
    await renderInHost(<SaveButton />);
    await pressControl('Save');

    await act(() => jest.advanceTimersByTime(2500));

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('RenderErrorView', () => {
  it('resets the error boundary on Try again', async () => {
    function ThrowingScreen() {
      throw new Error('render failed');
    }
    const onReset = jest.fn();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await render(
      <ErrorBoundary FallbackComponent={RenderErrorView} onReset={onReset}>
        <ThrowingScreen />
      </ErrorBoundary>,
    );

    await pressControl('Try again');

    expect(onReset).toHaveBeenCalledTimes(1);
  });
});
