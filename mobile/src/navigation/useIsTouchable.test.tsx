import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MarkReviewedButton } from '@/features/visits/MarkReviewedButton';
import { DoubleTapGuard } from './DoubleTapGuard';

jest.useFakeTimers();

const focusedScreen = { isFocused: () => true, addListener: () => () => {} };

async function renderAndWait(element, delayMs) {
  await render(<NavigationContext value={focusedScreen}>{element}</NavigationContext>);
  await act(() => jest.advanceTimersByTime(delayMs));
}

describe('MarkReviewedButton', () => {
  it.each([
    ['ignores', 300, 0],
    ['accepts', 400, 1],
  ])('%s a press %i ms after it appears', async (_outcome, delayMs, expectedCallCount) => {
    const onPress = jest.fn();
    await renderAndWait(<MarkReviewedButton onPress={onPress} />, delayMs);

    await fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('DoubleTapGuard', () => {
  it.each([
    ['covers', 300, 1],
    ['exposes', 400, 0],
  ])('%s the screen %i ms after it appears', async (_outcome, delayMs, expectedBlockerCount) => {
    await renderAndWait(<DoubleTapGuard />, delayMs);

    expect(screen.queryAllByTestId('input-blocker')).toHaveLength(expectedBlockerCount);
  });
});
