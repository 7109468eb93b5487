import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { openPicker } from '../support/fakes/date-picker';
import { advance } from '../support/render-app';

/** A sheet leaves the window with its screen. */
export const shownSheets = () =>
  screen
    .UNSAFE_queryAllByType(Modal)
    .filter((sheet) => !isHiddenFromAccessibility(sheet));

/**
 * Android's Back. A dialog or a sheet is a window that takes it first. False
 * where nothing took it, so that the app went to the background.
 */
export async function pressBack() {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const [picker, sheet] = [openPicker(), shownSheets().at(-1)];
  if (picker) picker.dismiss();
  else if (sheet) fireEvent(sheet, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advance();
  const taken = exit.mock.calls.length === 0;
  exit.mockRestore();
  return taken;
}
