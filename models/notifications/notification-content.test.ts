import {
  BOAT_ID,
  buildDocument,
  buildOtherBoat,
  buildReminder,
} from '../../__tests__/support/record-builders';
import {createI18n} from '../../translations';
import {createFormatters} from '../formatters';
import type {Alert} from './alerts';
import {buildNotification} from './notification-content';

const {t} = createI18n(
  'en',
  createFormatters({formatTag: 'en-GB', uses24HourClock: true}),
);
const subject = buildReminder();
const dueAlert: Alert = {kind: 'dueDate', subject, daysLeft: 0};
const expiryAlert: Alert = {
  kind: 'expiry',
  subject: buildDocument(),
  daysLeft: 30,
};

function buildContent(...alerts: Alert[]) {
  return buildNotification('id', alerts, {t, getOwnerName: () => 'Sea Lark'});
}

it.each<[string, Alert]>([
  ['Sea Lark: Due today', dueAlert],
  ['Sea Lark: Expires in 30 days', expiryAlert],
  [
    'Sea Lark: Due in 7.5 h of running',
    {kind: 'hours', subject, hoursLeft: 7.5},
  ],
  ['Sea Lark: Overdue by engine hours', {kind: 'hours', subject, hoursLeft: 0}],
  [
    'Sea Lark: Due soon at your current use. Check the hour meter.',
    {kind: 'forecast', subject},
  ],
])('words a single alert as "%s"', (expectedBody, alert) => {
  expect(buildContent(alert).body).toBe(expectedBody);
});

it('lists the alerts of a group under their count', () => {
  expect(buildContent(dueAlert, expiryAlert)).toMatchObject({
    title: '2 things need attention',
    body: 'Oil change (Sea Lark): Due today\nHull and liability (Sea Lark): Expires in 30 days',
  });
});

it('counts the alerts after the fifth', () => {
  const {body} = buildContent(...Array(8).fill(dueAlert));

  expect(body.split('\n').slice(5)).toEqual(['And 3 more']);
});

it.each([
  ['reminderList', [dueAlert, dueAlert]],
  ['documentList', [expiryAlert, expiryAlert]],
  ['home', [dueAlert, expiryAlert]],
])('targets the %s of the one boat', (screen, alerts) => {
  expect(buildContent(...alerts).data).toEqual({
    screen,
    recordId: '',
    boatId: BOAT_ID,
  });
});

it('targets no boat for alerts of several boats', () => {
  const otherSubject = buildReminder({boatId: buildOtherBoat().id});

  expect(
    buildContent(dueAlert, {...dueAlert, subject: otherSubject}).data.boatId,
  ).toBe('');
});
