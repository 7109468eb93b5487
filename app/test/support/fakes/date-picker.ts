// The native half of datetimepicker: Android's dialogs and the iPhone's view.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

/** The system's zone, which JavaScript has not heard of since a flight. */
const SYSTEM_ZONE = 'Asia/Kathmandu';

interface Options {
  value: number;
  timeZoneName?: string;
}

/** An open picker. `shown` is its date or its time, as the rider reads it. */
export interface Picker {
  shown: string;
  /** Sets it to a date or a time, and does not confirm. */
  turnTo(text: string): void;
  confirm(): void;
  dismiss(): void;
}

type Mode = 'date' | 'time';

/** Its date and its time. */
const partsOf = ({ value, timeZoneName = SYSTEM_ZONE }: Options) =>
  new Date(value)
    .toLocaleString('sv', { timeZone: timeZoneName })
    .slice(0, 16)
    .split(' ');

const shownBy = (mode: Mode, options: Options) =>
  partsOf(options)[mode === 'date' ? 0 : 1]!;

/** The instant with one part changed, in the picker's zone. */
function turned(mode: Mode, options: Options, text: string) {
  const parts = partsOf(options);
  const wall = (each: string[]) => Date.parse(`${each.join('T')}Z`);
  const wanted = parts.with(mode === 'date' ? 0 : 1, text);
  return options.value + wall(wanted) - wall(parts);
}

const dialogs = new Map<Mode, Picker>();

export const closeDialogs = () => dialogs.clear();

function dialogModule(mode: Mode) {
  const open = (options: Options) =>
    new Promise((resolve) => {
      // A second call never settles.
      if (dialogs.has(mode)) return;
      let timestamp = options.value;
      const answer = (action: string) => () =>
        act(() => {
          dialogs.delete(mode);
          resolve({ action, timestamp });
        });
      dialogs.set(mode, {
        shown: shownBy(mode, options),
        turnTo: (text) => (timestamp = turned(mode, options, text)),
        confirm: answer(`${mode}SetAction`),
        dismiss: answer('dismissedAction'),
      });
    });
  return { open, dismiss: async () => dialogs.get(mode)?.dismiss() };
}

for (const design of ['', 'Material']) {
  NativeModules[`RNC${design}DatePicker`] = dialogModule('date');
  NativeModules[`RNC${design}TimePicker`] = dialogModule('time');
}

function pickerInSheet(): Picker | undefined {
  const view = screen.UNSAFE_queryByType('RNDateTimePicker' as never);
  if (!view) return undefined;
  const { mode, date, timeZoneName } = view.props;
  const options = { value: date, timeZoneName };
  const press = (name: string) => () =>
    fireEvent.press(screen.getByRole('button', { name }));
  return {
    shown: shownBy(mode, options),
    turnTo: (text) =>
      fireEvent(view, 'change', {
        nativeEvent: { timestamp: turned(mode, options, text) },
      }),
    confirm: press('Done'),
    dismiss: press('Close'),
  };
}

export const openPicker = () => [...dialogs.values()].at(-1) ?? pickerInSheet();
