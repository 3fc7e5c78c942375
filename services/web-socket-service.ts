import {z} from 'zod';
import type {EventSocketService, ServerEvent} from './event-socket-service';

/** Opens a connection to `url` that is authenticated by `token`. */
export type SocketFactory = (url: string, token: string) => WebSocket;

const serverEventSchema: z.ZodType<ServerEvent> = z.object({
  type: z.enum(['records.changed', 'account.updated', 'account.deleted']),
  revision: z.number().optional(),
});

/** `apiUrl` is an absolute HTTP or HTTPS URL without a trailing slash. */
export function createWebSocketService(
  apiUrl: string,
  createSocket: SocketFactory,
): EventSocketService {
  const eventsUrl = `${apiUrl.replace(/^http/, 'ws')}/events`;
  return {
    openSocket(token, handlers) {
      const socket = createSocket(eventsUrl, token);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = ({data}) => {
        const event = parseServerEvent(data);
        if (event) {
          handlers.onEvent(event);
        }
      };
      // A close event follows every error event.
      socket.onclose = () => handlers.onClose();
      return () => {
        // Android ignores close() during the handshake, so repeat it on open.
        socket.onopen = () => socket.close();
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}

/** Returns null for a malformed message and for an event type of a newer server. */
function parseServerEvent(message: string): ServerEvent | null {
  try {
    return serverEventSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}
