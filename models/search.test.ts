import {createSearchFilter} from './search';

const filterPorts = createSearchFilter(
  (port: {name: string; country: string | null}) => [port.name, port.country],
);
const SONDERBORG = {name: 'Sønderborg', country: 'Denmark'};
const SETE = {name: 'Sète (100%)', country: null};

it.each([
  ['case and accents', 'SETE', [SETE]],
  ['letters without a decomposition', 'sonder', [SONDERBORG]],
  ['word order and field boundaries', 'denmark borg', [SONDERBORG]],
])('ignores %s', (_name, query, expected) => {
  expect(filterPorts([SONDERBORG, SETE], query)).toEqual(expected);
});

it('matches the text of a label', () => {
  const label = {
    getKey: port => port.country,
    textByKey: new Map([['Denmark', 'baltic']]),
  };

  expect(filterPorts([SONDERBORG, SETE], 'Baltic', [label])).toEqual([
    SONDERBORG,
  ]);
});

it('requires every word', () => {
  expect(filterPorts([SONDERBORG, SETE], 'sete denmark')).toEqual([]);
});

it('treats punctuation as text', () => {
  expect(filterPorts([SONDERBORG, SETE], '(100%')).toEqual([SETE]);
});

it('keeps every item for a blank query', () => {
  expect(filterPorts([SONDERBORG, SETE], ' ')).toEqual([SONDERBORG, SETE]);
});
