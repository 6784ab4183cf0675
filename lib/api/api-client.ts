import { create as createAxios, type AxiosAdapter } from 'axios';

import type { ApiResult } from './api-failure';
import type {
  Entitlement,
  LogInRequest,
  Preferences,
  PullRequest,
  PullResponse,
  PurchaseRequest,
  PushRequest,
  PushResponse,
  Session,
  SetPasswordRequest,
  SignUpRequest,
  User,
  VerifyMagicLinkRequest,
} from './api-types';
import { listenToSyncEvents, type EventSocket, type SyncEventHandlers } from './event-socket';
import {
  entitlementSchema,
  pullResponseSchema,
  pushResponseSchema,
  sessionSchema,
  userSchema,
} from './response-schemas';
import { sendRequest } from './send-request';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Replaces the platform's network. Each member defaults to the platform's own. */
export interface ApiTransport {
  adapter?: AxiosAdapter;
  createSocket?: (url: string) => EventSocket;
}

export interface ApiClientOptions {
  baseUrl: string;
  /** Fixed for the client's life, so that one account's rows never travel with another's token. */
  token?: string;
  transport?: ApiTransport;
}

/** One method per operation of server/api/openapi.yaml. Failures are returned, not thrown. */
export interface ApiClient {
  /** The same server and transport, for the session of `token`. */
  withToken(token: string): ApiClient;
  signUp(request: SignUpRequest): Promise<ApiResult<Session>>;
  logIn(request: LogInRequest): Promise<ApiResult<Session>>;
  logOut(): Promise<ApiResult<void>>;
  requestMagicLink(email: string): Promise<ApiResult<void>>;
  verifyMagicLink(request: VerifyMagicLinkRequest): Promise<ApiResult<Session>>;
  getAccount(): Promise<ApiResult<User>>;
  deleteAccount(): Promise<ApiResult<void>>;
  updatePreferences(preferences: Preferences): Promise<ApiResult<User>>;
  setPassword(request: SetPasswordRequest): Promise<ApiResult<User>>;
  getEntitlement(): Promise<ApiResult<Entitlement>>;
  startTrial(): Promise<ApiResult<Entitlement>>;
  submitPurchase(request: PurchaseRequest): Promise<ApiResult<Entitlement>>;
  pushMutations(request: PushRequest, signal?: AbortSignal): Promise<ApiResult<PushResponse>>;
  pullRows(request: PullRequest, signal?: AbortSignal): Promise<ApiResult<PullResponse>>;
  /** Opens one WebSocket, and returns the function that closes it. */
  streamSyncEvents(handlers: SyncEventHandlers): () => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, token, transport } = options;
  const createSocket = transport?.createSocket ?? ((url: string) => new WebSocket(url) as EventSocket);
  const http = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    adapter: transport?.adapter,
  });

  return {
    withToken: (sessionToken) => createApiClient({ ...options, token: sessionToken }),
    signUp: (data) => sendRequest(http, { method: 'post', url: '/auth/signup', data }, sessionSchema),
    logIn: (data) => sendRequest(http, { method: 'post', url: '/auth/login', data }, sessionSchema),
    logOut: () => sendRequest(http, { method: 'post', url: '/auth/logout' }, null),
    requestMagicLink: (email) =>
      sendRequest(http, { method: 'post', url: '/auth/magic', data: { email } }, null),
    verifyMagicLink: (data) =>
      sendRequest(http, { method: 'post', url: '/auth/magic/verify', data }, sessionSchema),
    getAccount: () => sendRequest(http, { url: '/account' }, userSchema),
    deleteAccount: () => sendRequest(http, { method: 'delete', url: '/account' }, null),
    updatePreferences: (data) =>
      sendRequest(http, { method: 'put', url: '/account/preferences', data }, userSchema),
    setPassword: (data) => sendRequest(http, { method: 'put', url: '/account/password', data }, userSchema),
    getEntitlement: () => sendRequest(http, { url: '/entitlement' }, entitlementSchema),
    startTrial: () => sendRequest(http, { method: 'post', url: '/billing/trial' }, entitlementSchema),
    submitPurchase: (data) =>
      sendRequest(http, { method: 'post', url: '/billing/purchases', data }, entitlementSchema),
    pushMutations: (data, signal) =>
      sendRequest(http, { method: 'post', url: '/sync/push', data, signal }, pushResponseSchema),
    pullRows: (params, signal) =>
      sendRequest(http, { url: '/sync/pull', params, signal }, pullResponseSchema),
    streamSyncEvents(handlers) {
      const url = http.getUri({ url: '/sync/events' }).replace(/^http/, 'ws');
      return listenToSyncEvents(createSocket(url), token, handlers);
    },
  };
}
