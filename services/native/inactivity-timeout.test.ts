import {ConnectionError} from '../api-errors';
import {runWithInactivityTimeout} from './inactivity-timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a transfer that never ends, and returns the request that it received. */
function startTransfer(signal = new AbortController().signal) {
  const transfer = jest.fn(_request => new Promise(() => {}));
  runWithInactivityTimeout({signal, onProgress: jest.fn()}, transfer);
  return transfer.mock.calls[0][0];
}

it('aborts after 60 s without progress', () => {
  const request = startTransfer();

  jest.advanceTimersByTime(60_000);

  expect(request.signal.aborted).toBe(true);
});

it('restarts the timeout on progress', () => {
  const request = startTransfer();

  jest.advanceTimersByTime(59_000);
  request.onProgress(0.1);
  jest.advanceTimersByTime(59_000);

  expect(request.signal.aborted).toBe(false);
});

it('aborts when the caller aborts', () => {
  const controller = new AbortController();
  const request = startTransfer(controller.signal);

  controller.abort();

  expect(request.signal.aborted).toBe(true);
});

it('rejects a request that is already aborted', async () => {
  const request = {signal: AbortSignal.abort(), onProgress: jest.fn()};

  await expect(runWithInactivityTimeout(request, jest.fn())).rejects.toThrow(
    ConnectionError,
  );
});
