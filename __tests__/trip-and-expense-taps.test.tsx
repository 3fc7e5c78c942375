import {screen, waitFor} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {generateId} from '../dev/fakes/generate-id';
import {fillTextField, pressControl} from './support/interactions';
import {
  buildBoat,
  buildEngine,
  buildOtherBoat,
} from './support/record-builders';
import {renderApp} from './support/render-app';
import {listStoredRecords} from './support/stored-records';

const focusInput = jest.mocked(TextInput.prototype.focus);
let tapCount: number;
let focusedLabel: string | undefined;

beforeEach(() => {
  tapCount = 0;
  focusedLabel = undefined;
  focusInput.mockImplementation(function (this: TextInput) {
    focusedLabel = this.props['aria-label'];
  });
});

async function tapControl(role: string, name: string) {
  tapCount += 1;
  await pressControl(role, name);
}

/** Reaching a field costs one tap, unless the form has focused it. */
async function typeText(label: string, text: string) {
  if (!screen.getByLabelText(label).props.autoFocus && label !== focusedLabel) {
    tapCount += 1;
  }
  await fillTextField(label, text);
}

describe('from Home', () => {
  it('saves an expense with a category in 3 taps', async () => {
    const services = await renderApp({records: {boat: [buildBoat()]}});

    await tapControl('button', 'Add expense');
    await typeText('Amount', '42');
    await tapControl('radio', 'Mooring');
    await tapControl('button', 'Save');

    expect({
      tapCount,
      expenses: listStoredRecords(services, 'expense'),
    }).toMatchObject({
      tapCount: 3,
      expenses: [
        {
          amountCents: 4200,
          currency: 'EUR',
          category: 'mooring',
          date: '2027-06-14',
        },
      ],
    });
  });

  it('saves a trip with destination, fuel and the hours of twin engines in 5 taps', async () => {
    const services = await renderApp({
      records: {
        boat: [buildBoat({homePort: 'Kiel'})],
        engine: [
          buildEngine({position: 'Port'}),
          buildEngine({id: generateId(), position: 'Starboard'}),
        ],
      },
    });

    await tapControl('button', 'Log trip');
    await typeText('To', 'Marstal');
    await typeText('Fuel used', '8.4');
    await typeText('Engine hours · Port', '103.2');
    await typeText('Engine hours · Starboard', '103.1');
    await tapControl('button', 'Save');

    expect({
      tapCount,
      trips: listStoredRecords(services, 'trip'),
    }).toMatchObject({
      tapCount: 5,
      trips: [
        {
          fromName: 'Kiel',
          toName: 'Marstal',
          fuelUsed: 8.4,
          engineHours: [{hours: 103.2}, {hours: 103.1}],
        },
      ],
    });
  });
});

describe('from Home under All boats', () => {
  const records = {
    boat: [buildBoat({homePort: 'Kiel'}), buildOtherBoat()],
    engine: [buildEngine()],
  };

  it('saves a fuel expense in 3 taps', async () => {
    const services = await renderApp({records});

    await tapControl('button', 'Add expense');
    await typeText('Amount', '42');
    await tapControl('radio', 'Sea Lark');
    await tapControl('button', 'Save');

    expect({
      tapCount,
      expenses: listStoredRecords(services, 'expense'),
    }).toMatchObject({
      tapCount: 3,
      expenses: [{amountCents: 4200, category: 'fuel'}],
    });
  });

  it('saves a trip with destination, fuel and hours in 5 taps', async () => {
    const services = await renderApp({records});

    await tapControl('button', 'Log trip');
    await tapControl('radio', 'Sea Lark');
    await waitFor(() => expect(focusedLabel).toBe('To'));
    await typeText('To', 'Marstal');
    await typeText('Fuel used', '8.4');
    await typeText('Engine hours · Yanmar 3YM30', '103.2');
    await tapControl('button', 'Save');

    expect({
      tapCount,
      trips: listStoredRecords(services, 'trip'),
    }).toMatchObject({
      tapCount: 5,
      trips: [
        {toName: 'Marstal', fuelUsed: 8.4, engineHours: [{hours: 103.2}]},
      ],
    });
  });
});
