import {buildDocument, TODAY} from '../../__tests__/support/record-builders';
import {createRenewal, suggestTitle} from './document-form';

it.each([
  {
    name: 'a yearly policy',
    input: ['2026-07-05', '2027-07-04'],
    expected: ['2027-07-05', '2028-07-04'],
  },
  {
    name: 'a five-year certificate',
    input: ['2022-07-01', '2027-07-01'],
    expected: ['2027-07-01', '2032-07-01'],
  },
  {
    name: 'a document without an issue date',
    input: [null, '2027-05-31'],
    expected: [null, '2028-05-31'],
  },
  {
    name: 'a document that lapsed years ago',
    input: ['2022-03-01', '2023-03-01'],
    expected: ['2027-06-14', '2028-06-14'],
  },
  {
    name: 'a document without an expiry date',
    input: ['2020-01-01', null],
    expected: ['2027-06-14', null],
  },
])('suggests renewal dates for $name', ({input, expected}) => {
  const previous = buildDocument({issueDate: input[0], expiryDate: input[1]});

  const {issueDate, expiryDate} = createRenewal('renewal', previous, TODAY);

  expect([issueDate, expiryDate]).toEqual(expected);
});

it('suggests a title from a file name', () => {
  expect(suggestTitle('Policy_2027_Sea_Lark.PDF')).toBe('Policy 2027 Sea Lark');
});

it('shortens a suggested title to 80 characters', () => {
  expect(suggestTitle(`${'a'.repeat(200)}.pdf`)).toHaveLength(80);
});
