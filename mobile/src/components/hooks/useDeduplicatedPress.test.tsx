import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/pressControl';
import { Button } from '../atoms/Button';

function tapButton(name, pageY) {
  return fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageY } });
}

afterEach(() => jest.useRealTimers());

describe('useDeduplicatedPress', () => {
  it('ignores a second press while an async action is running', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await render(<Button label="Save" onPress={onPress} />);

    await pressControl('Save');
    await pressControl('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts another press once the action has settled', async () => {
    const onPress = jest.fn(async () => {});
    await render(<Button label="Save" onPress={onPress} />);

    await pressControl('Save');
    await pressControl('Save');

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it.each([
    { ignoresDoubleTap: true, delayMs: 300, distance: 10, expectedCallCount: 0 },
    { ignoresDoubleTap: true, delayMs: 400, distance: 10, expectedCallCount: 1 },
    { ignoresDoubleTap: true, delayMs: 0, distance: 60, expectedCallCount: 1 },
    { ignoresDoubleTap: false, delayMs: 0, distance: 0, expectedCallCount: 1 },
  ])(
    'with ignoresDoubleTap $ignoresDoubleTap, acts $expectedCallCount times on a tap $delayMs ms and $distance points from the previous one',
    async ({ ignoresDoubleTap, delayMs, distance, expectedCallCount }) => {
      jest.useFakeTimers();
      const onPress = jest.fn();
      await render(
        <>
          <Button label="Analyze" onPress={jest.fn()} />
          <Button label="Mark reviewed" ignoresDoubleTap={ignoresDoubleTap} onPress={onPress} />
        </>,
      );

      await tapButton('Analyze', 800);
      await act(() => jest.advanceTimersByTime(delayMs));
      await tapButton('Mark reviewed', 800 - distance);

      expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});
