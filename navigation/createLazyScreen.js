// Loads a screen's code when it is first opened. Unlike React.lazy, a failed download can be retried.

import { useQuery } from "@tanstack/react-query";

import FailureView from "../components/common/FailureView.js";
import Screen from "../components/common/Screen.js";
import StatusView from "../components/common/StatusView.js";

let lazyScreenCount = 0;

export function createLazyScreen(importScreen) {
  lazyScreenCount += 1;
  const queryOptions = {
    queryKey: ["screen", lazyScreenCount],
    queryFn: async () => ({ Component: (await importScreen()).default }),
    staleTime: "static",
    gcTime: Infinity,
  };

  return function LazyScreen(screenProps) {
    const { data, isError, refetch } = useQuery(queryOptions);
    if (data) {
      return <data.Component {...screenProps} />;
    }
    return (
      <Screen>
        {isError ? (
          <FailureView onRetry={refetch} />
        ) : (
          <StatusView isLoading message="Opening…" />
        )}
      </Screen>
    );
  };
}
