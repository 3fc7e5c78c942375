import {
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {generateId} from '../../dev/fakes/generate-id';
import {removeDuplicateDrafts} from './reminder-drafts';

const draft = buildReminder({
  title: 'Antifouling',
  templateTaskId: 'antifouling',
});
const engineDraft = {...draft, engineId: ENGINE_ID};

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
    removeDuplicateDrafts([engineDraft], [{...draft, engineId: generateId()}]),
  ).toEqual([engineDraft]);
});

it("drops an engine's task that was added before the boat had an engine", () => {
  expect(removeDuplicateDrafts([engineDraft], [draft])).toEqual([]);
});

it("drops a boat's task that one of its engines has", () => {
  expect(removeDuplicateDrafts([draft], [engineDraft])).toEqual([]);
});

it('keeps the first of two drafts for one task', () => {
  expect(
    removeDuplicateDrafts([draft, {...draft, repeatMonths: 6}], []),
  ).toEqual([draft]);
});
