import {
  GALLON_TRIPS_CSV,
  GERMAN_EXPENSES_CSV,
  LUBELOGGER_SERVICES_CSV,
} from '../../__tests__/support/csv-files';
import {
  assignColumn,
  suggestMapping,
  suggestRecordType,
} from './column-mapping';
import {readCsvTable} from './read-table';

function mapColumns(recordType, text) {
  return suggestMapping(readCsvTable(text), recordType);
}

describe('suggestMapping', () => {
  it.each([
    'SERVICE_DATE;work done;Cost (€);EngineHours',
    'Datum;Arbeiten;Kosten inkl. MwSt.;Betriebsstunden',
    'Fecha;Descripcion;Importe en EUR;Horas de motor',
    'Date (jj/mm/aaaa);Travaux;Coût;Heures moteur',
    'Data;Intervento;Costo;Ore motore (h)',
    'Datum;Werkzaamheden;Bedrag;Draaiuren',
  ])('matches the service headers %s', header => {
    expect(mapColumns('service', `${header}\n1;2;3;4`)).toEqual([
      'date',
      'title',
      'cost',
      'engineHours',
    ]);
  });

  it.each([
    ['Kiel,Marstal', ['fromName', 'toName']],
    ['09:30,16:00', ['startTime', 'endTime']],
    ['1/6/2026 09:30,1/6/2026 16:00', ['startDate', 'endDate']],
  ])('maps Departure and Arrival by the cells %s', (line, expected) => {
    expect(mapColumns('trip', `Departure,Arrival\n${line}`)).toEqual(expected);
  });

  it.each([
    'Hours',
    'Engine',
    'Fuel (L/h)',
    'Fuel %',
    'Price/L',
    'Engine hours start',
  ])('leaves the trip column %s unmapped', header => {
    expect(
      mapColumns('trip', `Date,From,${header}\n2026-06-01,Kiel,3`),
    ).toEqual(['startDate', 'fromName', null]);
  });

  it('maps a fuel column in a currency to the fuel cost', () => {
    expect(mapColumns('trip', 'Date,Fuel (€)\n2026-06-01,30')).toEqual([
      'startDate',
      'fuelCost',
    ]);
  });

  it('prefers a line total to a unit price', () => {
    expect(mapColumns('expense', 'Date,Price,Total\n2026-06-01,2,6')).toEqual([
      'date',
      null,
      'amount',
    ]);
  });

  it('finds a currency column without a header', () => {
    expect(mapColumns('expense', 'Date,Amount,\n2026-06-01,2,DKK')).toEqual([
      'date',
      'amount',
      'currency',
    ]);
  });
});

describe('assignColumn', () => {
  it('takes a field from its previous column', () => {
    expect(assignColumn(['amount', null], 1, 'amount', 'expense')).toEqual([
      null,
      'amount',
    ]);
  });

  it('lets several columns hold notes', () => {
    expect(assignColumn(['notes', null], 1, 'notes', 'expense')).toEqual([
      'notes',
      'notes',
    ]);
  });
});

describe('suggestRecordType', () => {
  it.each([
    ['service', LUBELOGGER_SERVICES_CSV],
    ['expense', GERMAN_EXPENSES_CSV],
    ['trip', GALLON_TRIPS_CSV],
    ['reminder', 'Task,Due\nAntifoul,2027-03-01'],
    [null, 'Date,Fixed\n2026-06-01,Bilge pump'],
  ])('suggests %s', (expected, text) => {
    expect(suggestRecordType(readCsvTable(text))).toBe(expected);
  });
});
