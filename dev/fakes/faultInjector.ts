import {
  AxiosError,
  CanceledError,
  HttpStatusCode,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

/** `lostResponse`: the server handles the request, and the client times out. */
export type Fault = 'unreachable' | 'serverError' | 'lostResponse';

/** Returns the response, or throws it when `config.validateStatus` rejects it, as axios does. */
export function settleResponse(config: InternalAxiosRequestConfig, status: number, data?: unknown) {
  const response: AxiosResponse = { config, status, data, statusText: '', headers: {} };
  if (config.validateStatus?.(status) !== false) return response;
  throw new AxiosError(`Request failed with status ${status}`, undefined, config, {}, response);
}

const createTimeoutError = (config: InternalAxiosRequestConfig) =>
  new AxiosError(`timeout of ${config.timeout} ms exceeded`, AxiosError.ECONNABORTED, config);

function waitForDelay(config: InternalAxiosRequestConfig, delayMs: number) {
  const timeoutMs = config.timeout || Infinity;
  return new Promise<void>((resolve, reject) => {
    const timer = setTimeout(
      () => (delayMs < timeoutMs ? resolve() : reject(createTimeoutError(config))),
      Math.min(delayMs, timeoutMs),
    );
    config.signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

/** Wraps an axios adapter so that its requests can be set to fail or delay. */
export function createFaultInjector(serverAdapter: AxiosAdapter) {
  const requests: string[] = [];
  let fault: Fault | undefined;
  let remainingSuccessCount = 0;
  let responseDelayMs = 0;

  const adapter: AxiosAdapter = async (config) => {
    requests.push(`${config.method?.toUpperCase()} ${config.url}`);
    const activeFault = remainingSuccessCount-- > 0 ? undefined : fault;
    if (activeFault === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (activeFault === 'serverError') {
      return settleResponse(config, HttpStatusCode.ServiceUnavailable);
    }
    const response = await serverAdapter(config);
    if (activeFault === 'lostResponse') throw createTimeoutError(config);
    if (responseDelayMs > 0) await waitForDelay(config, responseDelayMs);
    return response;
  };

  /** Fails every request after the next `successCount`. `undefined` ends the fault. */
  function setFault(nextFault: Fault | undefined, successCount = 0) {
    fault = nextFault;
    remainingSuccessCount = successCount;
  }

  return {
    adapter,
    /** The method and path of every request so far, such as `GET /sync/pull`. */
    requests,
    setFault,
    setResponseDelay: (delayMs: number) => void (responseDelayMs = delayMs),
  };
}
