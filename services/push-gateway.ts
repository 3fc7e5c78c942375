import type {Unsubscribe} from './subscription';

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushGateway {
  /** Resolves with the device's push token, or null without a push vendor. */
  register(): Promise<string | null>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
