import {
  CanceledError,
  type AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

import { connection$ } from "@/state/connection";
import { endSession, session$ } from "@/state/session";

import { isNetworkError } from "./errors";
import { client } from "./generated/client.gen";
import { refreshAccessToken } from "./token-refresh";

const REQUEST_TIMEOUT_MS = 15_000;
/** A 401 from these routes rejects the submitted credentials, not the access token. */
const CREDENTIAL_ROUTE_PATTERN = /\/auth\/(login|refresh)$/;

declare module "axios" {
  interface AxiosRequestConfig {
    /** The user who was signed in when the request was first sent. */
    sessionUserId?: string | null;
    isRetryAfterRefresh?: boolean;
  }
}

function assertSameSession(config: InternalAxiosRequestConfig): void {
  if (config.sessionUserId !== session$.userId.peek()) {
    throw new CanceledError("The session changed while the request was in flight.");
  }
}

function authorizeRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const { userId, accessToken } = session$.peek();
  config.sessionUserId = userId;
  if (accessToken) {
    config.headers.setAuthorization(`Bearer ${accessToken}`);
  }
  return config;
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  connection$.isServerReachable.set(true);
  assertSameSession(response.config);
  return response;
}

async function handleResponseError(error: AxiosError): Promise<AxiosResponse> {
  const { config, response } = error;
  if (isNetworkError(error)) {
    connection$.isServerReachable.set(false);
  }
  if (!config || !response) {
    throw error;
  }
  connection$.isServerReachable.set(true);
  assertSameSession(config);

  const isAccessTokenRejected =
    response.status === 401 &&
    config.sessionUserId !== null &&
    !CREDENTIAL_ROUTE_PATTERN.test(config.url ?? "");
  if (!isAccessTokenRejected) {
    throw error;
  }
  if (config.isRetryAfterRefresh) {
    endSession();
    throw error;
  }
  const isTokenCurrent = config.headers.Authorization === `Bearer ${session$.accessToken.peek()}`;
  if (isTokenCurrent) {
    await refreshAccessToken();
  }
  return client.instance.request({ ...config, isRetryAfterRefresh: true });
}

export function configureApiClient(apiUrl: string): void {
  client.setConfig({
    baseURL: apiUrl.replace(/\/$/, ""),
    timeout: REQUEST_TIMEOUT_MS,
  });
  // Synchronous, so that a request is bound to the session of its caller.
  client.instance.interceptors.request.use(authorizeRequest, null, { synchronous: true });
  client.instance.interceptors.response.use(handleResponse, handleResponseError);
}
