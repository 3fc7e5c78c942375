import {expect, test} from '@playwright/test';
import {AccountBuilder} from '../dev/demo/account-builder';
import {createFakeServer} from '../dev/fakes/server';
import {API_PATH} from '../dev/preview/routes';
import {getBoatId} from '../models/records';
import {createServerSession, generateEmail} from './support';

// Jest's sync tests are only as reliable as the fake server's agreement with the real one.

const builder = new AccountBuilder('2027-06-14');
const boat = builder.addBoat({name: 'Sea Lark'});
const otherBoat = builder.addBoat({name: 'Kittiwake'});
const engine = builder.addEngine({boatId: boat.id, hours: 100});

function buildWrite(type, data, baseRevision = 0) {
  return {type, id: data.id, boatId: getBoatId(data), baseRevision, data};
}

function buildDelete(type, record) {
  return {...buildWrite(type, record), data: null};
}

// Each scenario starts with the boat at revision 1 and the engine at revision 2.
const INITIAL_CHANGES = [
  buildWrite('boat', boat),
  buildWrite('engine', engine),
];
const SCENARIOS = {
  'a current write': [buildWrite('engine', {...engine, hours: 120}, 2)],
  'a stale write': [buildWrite('engine', {...engine, hours: 120}, 1)],
  'a write to an unknown ID': [buildWrite('boat', otherBoat, 7)],
  'a delete of an unknown ID': [buildDelete('boat', otherBoat)],
  'a delete that names another boat': [
    buildDelete('engine', {...engine, boatId: otherBoat.id}),
  ],
  'a repeated delete': [
    buildDelete('engine', engine),
    buildDelete('engine', engine),
  ],
  'a write to a deleted record': [
    buildDelete('engine', engine),
    buildWrite('engine', engine, 3),
  ],
  'an edit of a deleted boat': [
    buildDelete('boat', boat),
    buildWrite('boat', boat, 1),
  ],
  'a write to a deleted boat': [
    buildDelete('boat', boat),
    buildWrite('engine', builder.addEngine({boatId: boat.id, hours: 0})),
  ],
  'a stale write to a record that left a deleted boat': [
    buildWrite('boat', otherBoat),
    buildWrite('engine', {...engine, boatId: otherBoat.id}, 2),
    buildDelete('boat', boat),
    buildWrite('engine', engine, 2),
  ],
  'a move off a deleted boat, before and after pulling its tombstone': [
    buildWrite('boat', otherBoat),
    buildDelete('boat', boat),
    buildWrite('engine', {...engine, boatId: otherBoat.id}, 2),
    buildWrite('engine', {...engine, boatId: otherBoat.id}, 6),
  ],
};

function connectToFakeServer() {
  const server = createFakeServer();
  const {token} = server.createSession(generateEmail());
  return async (method, data) =>
    server.handleRequest({
      route: `${method} /records`,
      token,
      parameters: {},
      bodyJson: JSON.stringify(data),
      now: new Date(),
    });
}

async function connectToRealServer(request) {
  const {headers} = await createServerSession(request, generateEmail());
  return async (method, data) => {
    const response = await request.fetch(`${API_PATH}/records`, {
      method,
      headers,
      data,
    });
    return response.json();
  };
}

async function runScenario(sendRequest, batches) {
  const {syncEpoch} = await sendRequest('GET');
  const outcomes = [];
  for (const changes of [INITIAL_CHANGES, ...batches]) {
    const {results} = await sendRequest('POST', {syncEpoch, changes});
    outcomes.push(
      results.map(({status, revision, reason}) => ({status, revision, reason})),
    );
  }
  return {outcomes, page: {...(await sendRequest('GET')), syncEpoch: null}};
}

async function expectAgreement(request, batches) {
  const expected = await runScenario(
    await connectToRealServer(request),
    batches,
  );
  expect(await runScenario(connectToFakeServer(), batches)).toEqual(expected);
}

for (const [name, changes] of Object.entries(SCENARIOS)) {
  test(`both servers agree on ${name}`, async ({request}) => {
    await expectAgreement(
      request,
      changes.map(change => [change]),
    );
  });
}

test('both servers agree on an ID that occurs twice in a batch', async ({
  request,
}) => {
  await expectAgreement(request, [
    [buildWrite('boat', otherBoat), buildDelete('boat', otherBoat)],
  ]);
});
