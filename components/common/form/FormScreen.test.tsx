import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {openBoatDetail} from '../../../__tests__/support/boat-interactions';
import {
  chooseDialogAction,
  fillTextField,
  performAction,
  pressButton,
} from '../../../__tests__/support/interactions';
import {buildBoat} from '../../../__tests__/support/record-builders';
import {renderApp} from '../../../__tests__/support/render-app';
import {listStoredRecords} from '../../../__tests__/support/stored-records';
import {createFakeServices} from '../../../dev/fakes';

async function openFilledForm(name = 'Sea Lark') {
  const services = await renderApp();
  await pressButton('Add your first boat');
  await fillTextField('Name', name);
  return services;
}

async function openFormAfterFailedSave() {
  const services = await openFilledForm();
  services.storage.setWriteFailure(true);
  await pressButton('Save');
  return services;
}

it('shows an error at its field', async () => {
  await openFilledForm(' ');

  await pressButton('Save');

  expect(screen.getByText('Enter the boat’s name.')).toBeVisible();
});

it('announces a field error to screen readers', async () => {
  await openFilledForm('a'.repeat(61));

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Use at most 60 characters.',
  );
});

it("translates the button above a number field's keypad", async () => {
  await renderApp({services: createFakeServices({locale: {language: 'de'}})});

  await pressButton('Erstes Boot hinzufügen');

  expect(screen.getByLabelText('Baujahr')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'Weiter',
  );
});

it('saves once after a double tap', async () => {
  const services = await openFilledForm();
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await performAction(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(listStoredRecords(services, 'boat')).toHaveLength(1);
});

it('stays open until the write has reached storage', async () => {
  const services = await openFilledForm();
  services.storage.setWriteDelay(500);

  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Save'})).toBeBusy();
});

describe('after a failed write', () => {
  it('says so', async () => {
    await openFormAfterFailedSave();

    expect(screen.getByText(/^Couldn’t save to this phone/)).toBeVisible();
  });

  it('keeps the input', async () => {
    await openFormAfterFailedSave();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sea Lark');
  });

  it('saves one record, with the latest input, on the next attempt', async () => {
    const services = await openFormAfterFailedSave();
    services.storage.setWriteFailure(false);
    await fillTextField('Name', 'Tern');

    await pressButton('Save');

    expect(listStoredRecords(services, 'boat')).toMatchObject([{name: 'Tern'}]);
  });

  it('removes the banner when a retry succeeds', async () => {
    const services = await openFormAfterFailedSave();
    services.storage.setWriteFailure(false);

    await pressButton('Try again');

    expect(screen.queryByText(/aren’t saved on this phone yet/)).toBeNull();
  });
});

describe('Cancel', () => {
  it('closes an unedited form without asking', async () => {
    await openFilledForm('');

    await pressButton('Cancel');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('does not offer to discard input that is being saved', async () => {
    const services = await openFilledForm();
    services.storage.setWriteDelay(500);
    await pressButton('Save');

    await pressButton('Cancel');

    expect(services.dialogs.getOpenDialog()).toBeNull();
  });

  it('does not close an unedited form that is being saved', async () => {
    const services = await renderApp({records: {boat: [buildBoat()]}});
    await openBoatDetail();
    await pressButton('Edit');
    services.storage.setWriteDelay(500);
    await pressButton('Save');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Name')).toBeVisible();
  });

  it('keeps the input after "Keep editing"', async () => {
    const services = await openFilledForm();
    await pressButton('Cancel');

    await chooseDialogAction(services, 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sea Lark');
  });

  it('closes after "Discard"', async () => {
    const services = await openFilledForm();
    await pressButton('Cancel');

    await chooseDialogAction(services, 'Discard');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});
