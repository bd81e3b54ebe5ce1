// The places and events that match typed text, with the search's loading, empty and failure states.

import { useGuideSearch } from "../../hooks/useGuideSearch.js";
import ScrollBody from "../common/ScrollBody.js";
import StatusView from "../common/StatusView.js";
import SearchFailure from "./SearchFailure.js";
import SearchResultList from "./SearchResultList.js";

export default function SearchResults({ text, onOpenListing, onOpenEvent }) {
  const { results, error, isFetching, isPlaceholderData, refetch } =
    useGuideSearch(text);

  if (error) {
    return (
      <SearchFailure error={error} isRetrying={isFetching} onRetry={refetch} />
    );
  }
  if (results?.listings.length > 0 || results?.events.length > 0) {
    return (
      <SearchResultList
        text={text}
        results={results}
        isOutdated={isPlaceholderData}
        onOpenListing={onOpenListing}
        onOpenEvent={onOpenEvent}
      />
    );
  }
  return (
    <ScrollBody>
      {!results || isPlaceholderData ? (
        <StatusView isLoading message="Searching…" />
      ) : (
        <StatusView
          icon="search"
          title="No matches"
          message="Try fewer words, or a kind of place such as museum or cafe."
        />
      )}
    </ScrollBody>
  );
}
