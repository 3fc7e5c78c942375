import {getRetryDelayMs} from '../../models/sync/retry-delay';
import type {EventSocketHandlers} from '../../services/event-socket-service';
import type {Unsubscribe} from '../../services/subscription';
import type {StoreDependencies} from '../store-types';

/** Keeps an event socket open, reconnecting with backoff. Returns the function that closes it. */
export function openEventConnection(
  {api, services}: StoreDependencies,
  {onOpen, onEvent}: Omit<EventSocketHandlers, 'onClose'>,
): Unsubscribe {
  let closeSocket: Unsubscribe | undefined;
  let cancelReconnection: Unsubscribe | undefined;
  let failureCount = 0;
  let isClosed = false;

  function scheduleReconnection(): void {
    failureCount += 1;
    cancelReconnection = services.clock.startTimer(
      connectSocket,
      getRetryDelayMs(failureCount, Math.random()),
    );
  }

  async function connectSocket(): Promise<void> {
    try {
      closeSocket = await api.openEventSocket({
        onOpen() {
          failureCount = 0;
          onOpen();
        },
        onEvent,
        onClose: scheduleReconnection,
      });
    } catch {
      scheduleReconnection();
    }
    // The connection can be closed while the token is read.
    if (isClosed) {
      closeConnection();
    }
  }

  function closeConnection(): void {
    isClosed = true;
    closeSocket?.();
    cancelReconnection?.();
  }

  connectSocket();
  return closeConnection;
}
