export const LOOPBACK_HOST = '127.0.0.1';

/** `listenAddress` is `host:port`, or `:port` for every interface. */
export function buildHttpUrl(listenAddress: string): string {
  return `http://${listenAddress.replace(/^:/, `${LOOPBACK_HOST}:`)}`;
}
