// Runs a server query as the user types. Results are keyed by query, so a slow reply never replaces a newer one.

import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

const DEBOUNCE_MS = 150;

/** Returns the React Query result of `fetchResults(query, signal)`. It is idle while `text` is blank. */
export function useTypeahead(queryName, text, fetchResults) {
  const [query, setQuery] = useState(text.trim());

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    queryKey: [queryName, query],
    queryFn: ({ signal }) => fetchResults(query, signal),
    enabled: query !== "",
    placeholderData: query === "" ? undefined : keepPreviousData,
  });
}
