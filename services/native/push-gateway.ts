import type {PushGateway} from '../push-gateway';

/** The app has no push vendor, so there is no token and no message arrives. */
export const nullPushGateway: PushGateway = {
  register: async () => null,
  onMessage: () => () => {},
};
