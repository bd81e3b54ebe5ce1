// Answers the app's HTTP requests in process, through axios's adapter option.

import { AxiosError } from "axios";

import { apiClient } from "../../services/apiClient.js";

/**
 * `handlers` maps "METHOD /path" to `(config) => ({ status?, data })`. A request without a handler
 * fails as if the device were offline. Returns the list of requests, which grows as they are made.
 */
export function mockApi(handlers) {
  const requests = [];
  apiClient.defaults.adapter = async (config) => {
    requests.push(config);
    const handler = handlers[`${config.method.toUpperCase()} ${config.url}`];
    if (!handler) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    const response = {
      status: 200,
      headers: {},
      config,
      ...(await handler(config)),
    };
    if (!config.validateStatus(response.status)) {
      throw new AxiosError(
        `Status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
  return requests;
}
