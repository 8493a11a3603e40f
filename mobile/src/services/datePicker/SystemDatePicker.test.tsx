import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayHost } from '@/components/templates/OverlayHost';
import androidDialog from '../../../test/native/datePickerDialog';
import { SystemDatePicker } from './SystemDatePicker';

async function renderPicker() {
  const handlers = { onPick: jest.fn(), onCancel: jest.fn() };
  await render(
    <GestureHandlerRootView>
      <OverlayHost>
        <SystemDatePicker
          title="Date of birth"
          initialDate="2020-06-01"
          minimumDate="1997-01-08"
          maximumDate="2027-01-08"
          {...handlers}
        />
      </OverlayHost>
    </GestureHandlerRootView>,
  );
  return handlers;
}

/** Opens the picker and answers it through the current platform's native interface. */
async function submitPicker({ androidAction, iosButton, localTime = '2020-06-01T12:00' }) {
  const nativeEvent = { timestamp: new Date(localTime).getTime(), utcOffset: 0 };
  if (Platform.OS === 'android') {
    androidDialog.open.mockResolvedValue({ action: androidAction, ...nativeEvent });
    return renderPicker();
  }
  const handlers = await renderPicker();
  const [wheels] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
  await fireEvent(wheels, 'change', { nativeEvent });
  await fireEvent.press(screen.getByRole('button', { name: iosButton }));
  return handlers;
}

describe('SystemDatePicker', () => {
  it.each(['2017-03-14T00:00', '2017-03-14T23:59'])(
    'reports local time %s as its calendar date',
    async (localTime) => {
      const { onPick } = await submitPicker({
        androidAction: 'dateSetAction',
        iosButton: 'Done',
        localTime,
      });

      await waitFor(() => expect(onPick.mock.calls).toEqual([['2017-03-14']]));
    },
  );

  it('reports null for Clear', async () => {
    const { onPick } = await submitPicker({
      androidAction: 'neutralButtonAction',
      iosButton: 'Clear',
    });

    await waitFor(() => expect(onPick.mock.calls).toEqual([[null]]));
  });

  it('picks nothing when dismissed', async () => {
    const { onPick, onCancel } = await submitPicker({
      androidAction: 'dismissedAction',
      iosButton: 'Close',
    });

    await waitFor(() => expect(onCancel).toHaveBeenCalled());
    expect(onPick).not.toHaveBeenCalled();
  });
});
