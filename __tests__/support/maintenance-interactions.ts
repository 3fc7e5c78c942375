import type {FakeServices} from '../../dev/fakes';
import {
  chooseDialogAction,
  chooseOption,
  openTab,
  pressButton,
} from './interactions';

export async function openMaintenanceForm(
  services: FakeServices,
  label: 'New reminder' | 'Log service',
) {
  await openTab('Maintenance');
  await pressButton('Add');
  await chooseDialogAction(services, label);
}

export async function openReminder(title: string) {
  await openTab('Maintenance');
  await pressButton(new RegExp(`^${title}`));
}

export async function openHistory() {
  await openTab('Maintenance');
  await chooseOption('History');
}

export async function openService(title: string) {
  await openHistory();
  await pressButton(new RegExp(`^${title}`));
}
