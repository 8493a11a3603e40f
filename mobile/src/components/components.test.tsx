import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { BackHandler, Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RenderErrorView } from '@/navigation/RenderErrorView';
import { useHapticsSuspension } from '@/theme/haptics';
import { pressControl } from '../../test/pressControl';
import { Button } from './atoms/Button';
import { Slider } from './atoms/Slider';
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
  it('ignores a second press while an async onPress is running', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await renderInHost(<Button label="Save" onPress={onPress} />);

    await pressControl('Save');
    await pressControl('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts another press once onPress has settled', async () => {
    const onPress = jest.fn(async () => {});
    await renderInHost(<Button label="Save" onPress={onPress} />);

    await pressControl('Save');
    await pressControl('Save');

    expect(onPress).toHaveBeenCalledTimes(2);
  });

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
        <ConfirmDialog
          isOpen={isOpen}
          title="Delete Rex?"
          message="This is permanent."
          confirmLabel="Delete"
          onConfirm={jest.fn()}
          onCancel={() => setIsOpen(false)}
        />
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

  it('keeps covering the screen for the second half of a double tap', async () => {
    jest.useFakeTimers();
    await renderInHost(<ScreenWithDialog />);

    await pressControl('Cancel');
    await act(() => jest.advanceTimersByTime(300));

    expect(screen.getByText('Delete Rex?', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('consumes Android Back and closes', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderInHost(<ScreenWithDialog />);
    const [, handleBackPress] = addListener.mock.lastCall;

    expect(await act(handleBackPress)).toBe(true);
    expect(screen.queryByText('Delete Rex?')).toBeNull();
  });
});

describe('RecordingLengthSheet', () => {
  it('saves the selected length', async () => {
    const onSave = jest.fn();
    await renderInHost(
      <RecordingLengthSheet isOpen lengthSec={15} onSave={onSave} onClose={jest.fn()} />,
    );

    await fireEvent.press(screen.getByRole('radio', { name: '30 s' }));
    await pressControl('Save');

    expect(onSave).toHaveBeenCalledWith(30);
  });
});

describe('useToast', () => {
  it('shows the message until its timeout', async () => {
    function SaveButton() {
      const showToast = useToast();
      return <Button label="Save" onPress={() => showToast('Saved')} />;
    }
    jest.useFakeTimers();
    await renderInHost(<SaveButton />);

    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Saved');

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
