import {assignColumn, suggestMapping} from './column-mapping';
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
    'Date completed;Description of work;Cost (inc GST);Eng. Hrs',
    'Date of service;Service type;Total paid;Hours at service',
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

  it.each([
    ['Qty,Cost,Total', '3,2,6'],
    ['Amount,VAT,Total', '100,20,120'],
    ['Amount,Price per litre,Cost', '80,1.45,116'],
    ['Liter,Preis,Bezahlt', '80,1.85,148'],
  ])('takes the amount of %s from the last column', (headers, cells) => {
    expect(
      mapColumns('expense', `Date,${headers}\n2026-06-01,${cells}`),
    ).toEqual(['date', null, null, 'amount']);
  });

  it('leaves a price beside a quantity unmapped', () => {
    expect(
      mapColumns('expense', 'Date,Litres,Price\n2026-06-01,80,1.45'),
    ).toEqual(['date', null, null]);
  });

  it.each([
    ['oldest', '2026-06-01,40,60,60\n2026-06-02,20,30,90'],
    ['newest', '2026-06-02,20,30,90\n2026-06-01,40,60,60'],
  ])('prefers a cost to a running total, %s row first', (_order, lines) => {
    expect(mapColumns('expense', `Date,Litres,Cost,Total\n${lines}`)).toEqual([
      'date',
      null,
      'amount',
      null,
    ]);
  });

  it.each([
    ['12.50', 'amount'],
    ['Rope', 'notes'],
  ])('maps an Expense column of %s to %s', (cell, expected) => {
    expect(mapColumns('expense', `Date,Expense\n2026-06-01,${cell}`)).toEqual([
      'date',
      expected,
    ]);
  });

  it.each([
    [[2.5, 1, 4], null],
    [[1, 2.5, 4], 'engineHours'],
    [[412, 410, 415], 'engineHours'],
  ])('maps the engine hours %j to %s', (hours, expected) => {
    const lines = hours.map(value => `2026-06-01,${value}`);

    expect(
      mapColumns('trip', ['Date,Engine hours', ...lines].join('\n')),
    ).toEqual(['startDate', expected]);
  });

  it('does not take the hours of the last service as due hours', () => {
    expect(
      mapColumns(
        'reminder',
        'Task,Last done,Hours,Next due\nOil,2026-06-01,400,2027-06-01',
      ),
    ).toEqual(['title', null, null, 'dueDate']);
  });

  it('maps due and interval columns by their units', () => {
    expect(
      mapColumns(
        'reminder',
        'Task,Service interval (hrs),Frequency,Next due (hrs),Next due (date)\nOil,150,2 years,550,2027-06-01',
      ),
    ).toEqual(['title', 'repeatHours', 'repeatMonths', 'dueHours', 'dueDate']);
  });

  it('does not take occasional remarks as titles', () => {
    expect(
      mapColumns(
        'service',
        'Date,Fixed,Remarks\n2026-06-01,Pump,\n2026-06-02,Belt,Warranty',
      ),
    ).toEqual(['date', null, 'notes']);
  });

  it('finds the only date column under any header', () => {
    expect(
      mapColumns(
        'service',
        'Invoice,Serviced,Task,Next due\n45120,2026-06-01,Oil,2027-06-01',
      ),
    ).toEqual([null, 'date', 'title', null]);
  });

  it('does not take a value date as the currency', () => {
    expect(
      mapColumns(
        'expense',
        'Buchungstag;Valuta;Betrag\n14.06.2026;15.06.2026;12,50',
      ),
    ).toEqual(['date', null, 'amount']);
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
