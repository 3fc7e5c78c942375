import {Alert} from 'react-native';
import {createDialogService} from './dialog-service';

const showNativeAlert = jest.spyOn(Alert, 'alert').mockImplementation();
const showActionSheetWithOptions = jest.fn();
const dialogs = createDialogService({current: {showActionSheetWithOptions}});
const request = {
  title: 'Sea Lark',
  actions: [
    {id: 'edit', label: 'Edit'},
    {id: 'delete', label: 'Delete', isDestructive: true},
  ],
  cancelLabel: 'Cancel',
};
const CHOICES = [
  ['Edit', 'edit'],
  ['Delete', 'delete'],
  ['Cancel', null],
];

it.each(CHOICES)(
  'resolves the alert button %s with %s',
  async (label, expectedId) => {
    const choice = dialogs.showAlert(request);

    const [, , buttons] = showNativeAlert.mock.lastCall;
    buttons.find(button => button.text === label).onPress();

    expect(await choice).toBe(expectedId);
  },
);

it('resolves a dismissed alert with null', async () => {
  const choice = dialogs.showAlert(request);

  const [, , , options] = showNativeAlert.mock.lastCall;
  options.onDismiss();

  expect(await choice).toBeNull();
});

it.each(CHOICES)(
  'resolves the sheet option %s with %s',
  async (label, expectedId) => {
    showActionSheetWithOptions.mockImplementationOnce(({options}, onSelect) =>
      onSelect(options.indexOf(label)),
    );

    expect(await dialogs.showActionSheet(request)).toBe(expectedId);
  },
);

it('marks the destructive options of a sheet', () => {
  dialogs.showActionSheet(request);

  expect(
    showActionSheetWithOptions.mock.lastCall[0].destructiveButtonIndex,
  ).toEqual([1]);
});
