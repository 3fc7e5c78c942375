import moment from 'moment';
import type {ReactNode} from 'react';
import {SAMPLE_ACCOUNT_NAMES} from '../../demo/sample-accounts';
import type {FakeServices} from '../../fakes';
import {eraseIndexedDbTables} from '../services/indexed-db-tables';
import {buildUrlWithOption, type UrlOptions} from '../url-options';
import {FailureSwitches} from './FailureSwitches';
import {LoginCode} from './LoginCode';
import {usePolledValue} from './use-polled-value';

const LOCALES = ['en-GB', 'en-US', 'de-DE', 'es-ES', 'fr-FR', 'it-IT', 'nl-NL'];
const FONT_SCALES = ['1', '1.3', '2'];
const CLOCK_STEPS = ['hour', 'day', 'week', 'month'] as const;
const TIME_FORMAT = 'ddd D MMM YYYY, HH:mm';
const PUSH_MESSAGE = {
  title: 'Test message',
  body: 'Sent from the development panel.',
};

export function DevelopmentPanel({
  services,
}: {
  services: FakeServices;
}): ReactNode {
  const {clock, notifications, pushGateway} = services;
  const now = usePolledValue(clock.getNow);
  const alerts = usePolledValue(notifications.listScheduled) ?? [];

  return (
    <aside className="panel">
      <h1>Development panel</h1>

      <h2>Sample accounts</h2>
      <OptionButtons name="account" values={SAMPLE_ACCOUNT_NAMES} />
      <button onClick={resetPreview}>Reset preview</button>

      <h2>Last sign-in code</h2>
      <LoginCode services={services} />

      <h2>Failures</h2>
      <FailureSwitches services={services} />

      <h2>Clock</h2>
      <p>{moment(now).format(TIME_FORMAT)}</p>
      {CLOCK_STEPS.map(unit => (
        <button
          key={unit}
          onClick={() =>
            clock.advanceTo(moment(clock.getNow()).add(1, unit).toDate())
          }>
          +1 {unit}
        </button>
      ))}

      <h2>Locale</h2>
      <OptionButtons name="locale" values={LOCALES} />

      <h2>Font scale</h2>
      <OptionButtons name="fontScale" values={FONT_SCALES} />

      <h2>Alerts</h2>
      <button onClick={() => pushGateway.emitMessage(PUSH_MESSAGE)}>
        Emit a push message
      </button>
      <details>
        <summary>{alerts.length} scheduled</summary>
        <ol>
          {alerts.map(({notification, deliveryTime}) => (
            <li key={notification.id}>
              <time>{moment(deliveryTime).format(TIME_FORMAT)}</time>
              {notification.title}
            </li>
          ))}
        </ol>
      </details>
    </aside>
  );
}

interface OptionButtonsProps {
  name: keyof UrlOptions;
  values: readonly string[];
}

function OptionButtons({name, values}: OptionButtonsProps): ReactNode {
  return values.map(value => (
    <button
      key={value}
      onClick={() => window.location.assign(buildUrlWithOption(name, value))}>
      {value}
    </button>
  ));
}

async function resetPreview(): Promise<void> {
  await eraseIndexedDbTables();
  sessionStorage.clear();
  window.location.assign('/');
}
