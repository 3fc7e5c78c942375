import type {EventSocketService} from '../../services/event-socket-service';
import type {Unsubscribe} from '../../services/subscription';
import type {FakeConnectivity} from './connectivity';
import type {FakeNetwork} from './network';

export function createFakeEventSocket({
  server,
  connectivity,
}: FakeNetwork): EventSocketService {
  return applyConnectivity(connectivity, {
    openSocket(token, handlers) {
      try {
        const unsubscribe = server.subscribe(token, handlers.onEvent);
        handlers.onOpen();
        return unsubscribe;
      } catch {
        handlers.onClose();
        return () => undefined;
      }
    },
  });
}

/** Makes the sockets of `service` fail while offline, and close on going offline. */
export function applyConnectivity(
  connectivity: FakeConnectivity,
  service: EventSocketService,
): EventSocketService {
  return {
    openSocket(token, handlers) {
      const subscriptions: Unsubscribe[] = [];
      let isClosed = false;

      // A WebSocket never calls a handler synchronously.
      async function deferHandler(callHandler: () => void): Promise<void> {
        await Promise.resolve();
        if (!isClosed) {
          callHandler();
        }
      }

      function closeSocket(): void {
        isClosed = true;
        subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      }

      function dropConnection(): void {
        deferHandler(() => {
          closeSocket();
          handlers.onClose();
        });
      }

      subscriptions.push(
        connectivity.subscribe(isOnline => {
          if (!isOnline) {
            dropConnection();
          }
        }),
      );
      if (connectivity.isOnline()) {
        subscriptions.push(
          service.openSocket(token, {
            onOpen: () => deferHandler(() => handlers.onOpen()),
            onEvent: event => deferHandler(() => handlers.onEvent(event)),
            onClose: dropConnection,
          }),
        );
      }
      return closeSocket;
    },
  };
}
