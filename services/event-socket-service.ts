import type {ApiSchemas} from '../models/records';
import type {Unsubscribe} from './subscription';

export type ServerEvent = ApiSchemas['ServerEvent'];

export interface EventSocketHandlers {
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  /** Called once when the connection fails or ends, unless the caller closed it. */
  onClose(): void;
}

export interface EventSocketService {
  /** Opens one connection to `GET /events` and returns the function that closes it. */
  openSocket(token: string, handlers: EventSocketHandlers): Unsubscribe;
}
