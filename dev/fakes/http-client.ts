import {
  AxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {ApiError} from '../../services/api-errors';
import {createHttpClient} from '../../services/http-client';
import {waitForDelay} from './clock';
import {checkOnline, type FakeNetwork} from './network';

export function createFakeHttpClient(network: FakeNetwork): AxiosInstance {
  const httpClient = createHttpClient('https://api.hullkeep.test');
  httpClient.defaults.adapter = createFakeAdapter(network);
  return httpClient;
}

export function createFakeAdapter(network: FakeNetwork): AxiosAdapter {
  const {server, clock, connectivity} = network;
  return async config => {
    checkOnline(connectivity);
    const response = sendRequest(network, config);

    const delayMs = server.getResponseDelay();
    const timeoutMs = config.timeout || Infinity;
    await waitForDelay(clock, Math.min(delayMs, timeoutMs));
    if (delayMs >= timeoutMs) {
      throw new AxiosError('Request timed out', AxiosError.ECONNABORTED);
    }
    checkOnline(connectivity);

    if (response.status >= 400) {
      const code = AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError('Request failed', code, config, null, response);
    }
    return response;
  };
}

/** Returns an empty string for a request without a token. */
export function getBearerToken(config: InternalAxiosRequestConfig): string {
  const header = String(config.headers.get('Authorization'));
  return /^Bearer (.+)$/.exec(header)?.[1] ?? '';
}

function sendRequest(
  {server, clock}: FakeNetwork,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  function buildResponse(status: number, body: unknown): AxiosResponse {
    const data = JSON.stringify(body) ?? '';
    return {status, statusText: '', headers: {}, config, data};
  }

  try {
    const body = server.handleRequest({
      route: `${config.method?.toUpperCase()} ${config.url}`,
      token: getBearerToken(config),
      parameters: config.params ?? {},
      bodyJson: config.data ?? '',
      now: clock.getNow(),
    });
    return buildResponse(body === undefined ? 204 : 200, body);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const {status, errorCode, message} = error;
    return buildResponse(status, {errorCode, message});
  }
}
