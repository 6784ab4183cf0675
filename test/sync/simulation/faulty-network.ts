import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { World } from './world';

const FAULT_WEIGHTS = {
  none: 60,
  lostRequest: 3,
  lostResponse: 8,
  timeout: 3,
  captivePortal: 2,
  unauthorized: 2,
  bodyTooLarge: 5,
  rateLimited: 2,
  serverError: 2,
  smallPage: 15,
};

const ERROR_RESPONSES = {
  unauthorized: { status: 401, code: 'unauthorized' },
  bodyTooLarge: { status: 413, code: 'body_too_large' },
  rateLimited: { status: 429, code: 'rate_limited' },
  serverError: { status: 503, code: 'service_unavailable' },
};

export interface NetworkHooks {
  /** Runs other actions while a request or its response is in transit. */
  runConcurrentAction(): Promise<void>;
  /** Receives each push that the server applied. */
  onPushApplied(request: InternalAxiosRequestConfig): void;
}

/** One device's connection. It injects faults only while `hooks` is set. */
export class FaultyNetwork {
  hooks: NetworkHooks | null = null;
  private readonly world: World;
  private readonly deliver: AxiosAdapter;
  private lastRequest: Promise<unknown> = Promise.resolve();

  constructor(world: World, deliver: AxiosAdapter) {
    this.world = world;
    this.deliver = deliver;
  }

  adapter: AxiosAdapter = (request) => {
    const response = this.hooks ? this.sendWithFault(request, this.hooks) : this.deliver(request);
    this.lastRequest = response.catch((error: unknown) => {
      // Anything else is a failed assertion of a concurrent action.
      if (!(error instanceof AxiosError)) return error;
    });
    return response;
  };

  /** A sync that fails can leave the request for its next page in flight. */
  async waitUntilIdle(): Promise<void> {
    await new Promise(setImmediate);
    const outcome = await this.lastRequest;
    if (outcome instanceof Error) throw outcome;
  }

  private async sendWithFault(
    request: InternalAxiosRequestConfig,
    hooks: NetworkHooks,
  ): Promise<AxiosResponse> {
    const fault = this.world.chooseWeighted(FAULT_WEIGHTS);
    this.world.events.push(`  ${request.url}: ${fault}`);
    if (fault === 'lostRequest') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (fault === 'captivePortal') return createResponse(request, 200, '<html>Accept the terms</html>');
    if (fault in ERROR_RESPONSES) {
      const { status, code } = ERROR_RESPONSES[fault as keyof typeof ERROR_RESPONSES];
      return createResponse(request, status, JSON.stringify({ code, message: 'injected' }));
    }
    if (fault === 'smallPage' && request.params) request.params.limit = 1 + this.world.getInteger(3);

    await hooks.runConcurrentAction();
    const response = await this.deliver(request);
    if (request.url === '/sync/push' && response.status === 200) hooks.onPushApplied(request);
    await hooks.runConcurrentAction();

    if (fault === 'lostResponse') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (fault === 'timeout') throw new AxiosError('Timeout', AxiosError.ETIMEDOUT);
    return response;
  }
}

function createResponse(config: InternalAxiosRequestConfig, status: number, data: string): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data };
}
