import {NativeModules} from 'react-native';

const DEVELOPMENT_API_PORT = 8080;

/** Returns the address of the API on the host that served the JavaScript bundle. */
export function getDevelopmentApiUrl(): string {
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  // A debug build on iOS loads an embedded bundle when Metro is unreachable.
  const host = /^https?:\/\/([^/:]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}
