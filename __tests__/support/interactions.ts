import {act, fireEvent, screen} from '@testing-library/react-native';
import type {FakeServices} from '../../dev/fakes';
import {flushPromises} from './flush-promises';

type Name = string | RegExp;

/** Runs a control of a fake service, and lets the app react to it. */
export async function performAction(action: () => unknown) {
  await act(async () => {
    action();
    await flushPromises();
  });
  // Effects of the resulting render can start more asynchronous work.
  await act(flushPromises);
}

export function flushPendingWork() {
  return performAction(() => undefined);
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await flushPendingWork();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Chooses a chip, a segment or an option of a sheet. */
export function chooseOption(name: Name) {
  return pressControl('radio', name);
}

export function openTab(label: string) {
  return pressControl('tab', new RegExp(`^${label}`));
}

export async function fillTextField(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPendingWork();
}

/** Opens a field whose value is picked, such as Boat or Currency. */
export function openPickerField(label: string) {
  return pressButton(new RegExp(`^${label}: `));
}

/** `value` is `YYYY-MM-DD` or `YYYY-MM-DD HH:mm`. */
export async function fillDateField(label: string, value: string) {
  await openPickerField(label);
  await fillTextField('Date picker', value);
  fireEvent.press(screen.getByTestId('date-picker-confirm'));
  await flushPendingWork();
}

export function chooseDialogAction(services: FakeServices, label: string) {
  return performAction(() => services.dialogs.chooseAction(label));
}
