import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MarkReviewedButton } from './MarkReviewedButton';

jest.useFakeTimers();

const focusedScreen = { isFocused: () => true, addListener: () => () => {} };

describe('MarkReviewedButton', () => {
  it.each([
    ['ignores', 200, 0],
    ['accepts', 500, 1],
  ])('%s a press %i ms after it appears', async (_outcome, delayMs, expectedCallCount) => {
    const onPress = jest.fn();
    await render(
      <NavigationContext value={focusedScreen}>
        <MarkReviewedButton onPress={onPress} />
      </NavigationContext>,
    );

    await act(() => jest.advanceTimersByTime(delayMs));
    await fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});
