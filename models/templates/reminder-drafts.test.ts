import {
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {removeDuplicateDrafts} from './reminder-drafts';

const draft = buildReminder({
  title: 'Antifouling',
  templateTaskId: 'antifouling',
});

it('drops a task whose reminder was renamed', () => {
  expect(
    removeDuplicateDrafts([draft], [{...draft, title: 'Bottom paint'}]),
  ).toEqual([]);
});

it('drops a task that was entered by hand under the same title', () => {
  expect(
    removeDuplicateDrafts([draft], [buildReminder({title: 'ANTIFOULING'})]),
  ).toEqual([]);
});

it('keeps a task that only another engine has', () => {
  expect(
    removeDuplicateDrafts([draft], [{...draft, engineId: ENGINE_ID}]),
  ).toEqual([draft]);
});

it('keeps the first of two drafts for one task', () => {
  expect(
    removeDuplicateDrafts([draft, {...draft, repeatMonths: 6}], []),
  ).toEqual([draft]);
});
