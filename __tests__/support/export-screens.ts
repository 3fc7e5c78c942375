import {openBoatDetail} from './boat-interactions';
import {createRestoredServices} from './export-account';
import {pressButton} from './interactions';
import {
  buildAttachment,
  buildBoat,
  buildOtherBoat,
  buildService,
} from './record-builders';
import {launchApp} from './render-app';

/** Sea Lark has one service, whose PDF receipt is only on the server. */
export async function launchWithRecords() {
  const otherBoat = buildOtherBoat();
  const service = buildService({costCents: 24_000});
  const records = {
    boat: [buildBoat(), otherBoat],
    service: [service, buildService({boatId: otherBoat.id, title: 'Outboard'})],
    attachment: [buildAttachment({ownerType: 'service', ownerId: service.id})],
  };
  return launchApp(await createRestoredServices({records}));
}

export async function openBoatTool(name: RegExp) {
  const services = await launchWithRecords();
  await openBoatDetail();
  await pressButton(name);
  return services;
}
