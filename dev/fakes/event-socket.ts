import type {EventSocketService} from '../../services/event-socket-service';
import type {Unsubscribe} from '../../services/subscription';
import {checkOnline, type FakeNetwork} from './network';

export function createFakeEventSocket({
  server,
  connectivity,
}: FakeNetwork): EventSocketService {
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
        subscriptions.forEach(unsubscribe => unsubscribe());
      }

      function dropConnection(): void {
        closeSocket();
        handlers.onClose();
      }

      try {
        checkOnline(connectivity);
        subscriptions.push(
          server.subscribe(token, event =>
            deferHandler(() => handlers.onEvent(event)),
          ),
          connectivity.subscribe(isOnline => {
            if (!isOnline) {
              deferHandler(dropConnection);
            }
          }),
        );
        deferHandler(() => handlers.onOpen());
      } catch {
        deferHandler(dropConnection);
      }
      return closeSocket;
    },
  };
}
