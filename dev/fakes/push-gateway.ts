import type {PushGateway, PushMessage} from '../../services/push-gateway';
import {createEmitter} from './emitter';

export interface FakePushGateway extends PushGateway {
  setToken(token: string | null): void;
  emitMessage(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const messages = createEmitter<PushMessage>();
  let token: string | null = null;
  return {
    register: async () => token,
    onMessage: messages.subscribe,
    setToken(value) {
      token = value;
    },
    emitMessage: messages.emit,
  };
}
