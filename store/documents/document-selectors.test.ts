import {
  BOAT_ID,
  buildBoat,
  buildDocument,
  buildOtherBoat,
} from '../../__tests__/support/record-builders';
import {openTestAccount} from '../../__tests__/support/test-account';
import type {Boat, Document} from '../../models/records';
import {boatSelected} from '../settings/settings-slice';
import {
  selectAlertingDocuments,
  selectDocumentCountsByBoatId,
  selectListedDocuments,
  selectUrgentDocumentCount,
} from './document-selectors';

async function openStore(documents: Document[], boats: Boat[] = [buildBoat()]) {
  const {store} = await openTestAccount({
    records: {boat: boats, document: documents},
  });
  return store;
}

function listTitles(documents: readonly Document[]) {
  return documents.map(document => document.title);
}

it('alerts for a renewal and not for the document that it renews', async () => {
  const renewed = buildDocument({title: 'Old', expiryDate: '2027-06-20'});
  const store = await openStore([
    renewed,
    buildDocument({
      title: 'New',
      expiryDate: '2028-06-20',
      previousDocumentId: renewed.id,
    }),
  ]);

  expect(listTitles(selectAlertingDocuments(store.getState()))).toEqual([
    'New',
  ]);
});

it('does not alert for an archived boat', async () => {
  const store = await openStore(
    [buildDocument({expiryDate: '2027-06-20'})],
    [buildBoat({archivedAt: '2027-05-01T12:00:00+00:00'})],
  );

  expect(selectAlertingDocuments(store.getState())).toEqual([]);
});

it('counts expired and soon expiring documents by boat', async () => {
  const store = await openStore(
    ['2027-06-13', '2027-06-14', '2027-07-14', '2027-07-15', null].map(
      expiryDate => buildDocument({expiryDate}),
    ),
  );

  expect(selectDocumentCountsByBoatId(store.getState()).get(BOAT_ID)).toEqual({
    expiredCount: 1,
    expiresSoonCount: 2,
  });
});

it('counts urgent documents of the selected boat only', async () => {
  const otherBoat = buildOtherBoat();
  const store = await openStore(
    [BOAT_ID, otherBoat.id].map(boatId =>
      buildDocument({boatId, expiryDate: '2027-06-01'}),
    ),
    [buildBoat(), otherBoat],
  );
  store.dispatch(boatSelected(otherBoat.id));

  expect(selectUrgentDocumentCount(store.getState())).toBe(1);
});

it('lists documents by type, then renewed ones last, then by title', async () => {
  const renewed = buildDocument({title: 'Cover 2026'});
  const store = await openStore([
    buildDocument({title: 'Autopilot', type: 'warranty'}),
    renewed,
    buildDocument({title: 'Tender'}),
    buildDocument({title: 'cover 2027', previousDocumentId: renewed.id}),
  ]);

  expect(listTitles(selectListedDocuments(store.getState()))).toEqual([
    'cover 2027',
    'Tender',
    'Cover 2026',
    'Autopilot',
  ]);
});
