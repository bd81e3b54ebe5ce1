// Helpers for tests of concurrent requests.

export function sendInParallel(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
}

/** Returns the number of responses for each status code. */
export function countResponses(responses) {
  const countByStatus = {};
  for (const { status } of responses) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}
