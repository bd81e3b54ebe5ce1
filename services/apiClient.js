// The one HTTP client: adds the bearer token, reports reachability and throws ApiError.

import { create as createAxios, isCancel } from "axios";

import { SECOND_MS } from "../constants/time.js";
import { appSettings } from "./appSettings.js";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const handlers = {};

/**
 * Connects the stores to the client without an upward import. Handlers are
 * `getToken()`, `onUnauthorized(rejectedToken)` and `onReachabilityChange(isReachable)`.
 */
export function setApiHandlers(newHandlers) {
  Object.assign(handlers, newHandlers);
}

/** A failed request. `message` is fit for users; `status` is undefined when no response arrived. */
class ApiError extends Error {
  constructor(response) {
    const defaultMessage = response
      ? "Something went wrong on our side. Please try again."
      : "You're offline. Check your connection and try again.";
    super(response?.data?.message ?? defaultMessage);
    this.name = "ApiError";
    this.isOffline = !response;
    this.status = response?.status;
    this.fields = response?.data?.fields;
    this.current = response?.data?.current;
  }
}

export const apiClient = createAxios({
  baseURL: appSettings.apiUrl,
  timeout: REQUEST_TIMEOUT_MS,
});

apiClient.interceptors.request.use((config) => {
  const token = handlers.getToken?.();
  if (token && !config.headers.Authorization) {
    config.headers.Authorization = `Bearer ${token}`;
  }
  return config;
});

function handleResponse(response) {
  // A captive portal answers 200 with HTML, which axios leaves as a string.
  const isFromServer =
    typeof response.data !== "string" || response.data === "";
  handlers.onReachabilityChange?.(isFromServer);
  if (!isFromServer) {
    throw new ApiError();
  }
  return response;
}

function handleFailure(error) {
  if (isCancel(error)) {
    throw error;
  }
  handlers.onReachabilityChange?.(Boolean(error.response));
  if (error.response?.status === 401) {
    handlers.onUnauthorized?.(
      error.config.headers.Authorization?.replace("Bearer ", ""),
    );
  }
  throw new ApiError(error.response);
}

apiClient.interceptors.response.use(handleResponse, handleFailure);
