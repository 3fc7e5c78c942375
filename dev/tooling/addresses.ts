export const LOOPBACK_HOST = '127.0.0.1';

export interface DevelopmentAddresses {
  /** The host that the API and Metro listen on. */
  deviceHost: string;
  apiAddress: string;
  mailboxAddress: string;
  metroPort: number;
  previewPort: number;
}

export function readAddresses(): DevelopmentAddresses {
  const {env} = process;
  const deviceHost = env.DEV_HOST || LOOPBACK_HOST;
  return {
    deviceHost,
    apiAddress: env.HTTP_ADDRESS || `${deviceHost}:8080`,
    mailboxAddress: env.DEV_MAILBOX_ADDRESS || `${LOOPBACK_HOST}:8025`,
    metroPort: Number(env.RCT_METRO_PORT || 8081),
    previewPort: Number(env.PREVIEW_PORT || 5173),
  };
}

/** `listenAddress` is `host:port`, or `:port` for every interface. */
export function buildHttpUrl(listenAddress: string): string {
  return `http://${listenAddress.replace(/^:/, `${LOOPBACK_HOST}:`)}`;
}
