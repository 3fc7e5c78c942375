import {useSyncExternalStore, type ReactNode} from 'react';
import {ApiError} from '../../../services/api-errors';
import type {FakeServices} from '../../fakes';
import {DEFAULT_LOCATION_RESULT} from '../../fakes/location';

const SLOW_TRANSFER_MS = 8_000;

export function FailureSwitches({
  services,
}: {
  services: FakeServices;
}): ReactNode {
  const {connectivity, fileTransfer, location, notifications, storage} =
    services;
  const isOnline = useSyncExternalStore(
    connectivity.subscribe,
    connectivity.isOnline,
  );

  // On a phone the user leaves the app to change a permission.
  function setNotificationsDenied(isDenied: boolean): void {
    services.lifecycle.setForeground(false);
    notifications.setPermission(!isDenied);
    services.lifecycle.setForeground(true);
  }

  return (
    <>
      <Checkbox
        label="Airplane mode"
        isChecked={!isOnline}
        onChange={isOn => connectivity.setOnline(!isOn)}
      />
      <Checkbox label="Deny notifications" onChange={setNotificationsDenied} />
      <Checkbox
        label="Deny location"
        onChange={isOn =>
          location.setResult(
            isOn ? {status: 'denied'} : DEFAULT_LOCATION_RESULT,
          )
        }
      />
      <Checkbox
        label="Fail uploads and downloads"
        onChange={isOn =>
          fileTransfer.setFailure(
            isOn ? new ApiError(503, 'unavailable') : null,
          )
        }
      />
      <Checkbox
        label="Slow uploads and downloads"
        onChange={isOn => fileTransfer.setDelay(isOn ? SLOW_TRANSFER_MS : 0)}
      />
      <Checkbox
        label="Fail storage writes"
        onChange={storage.setWriteFailure}
      />
    </>
  );
}

interface CheckboxProps {
  label: string;
  /** Omitted when only this checkbox changes the value. */
  isChecked?: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({label, isChecked, onChange}: CheckboxProps): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
