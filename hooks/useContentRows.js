// The rows of the content list, from the editor's four lists. Stale lists are refetched on focus.

import { useFocusEffect } from "@react-navigation/native";
import { useQueries } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { EDITOR_KIND_KEYS } from "../constants/editor.js";
import {
  EDITOR_LISTS_KEY,
  getListQueryOptions,
} from "../stores/editorEntries.js";
import { queryClient } from "../stores/queryClient.js";
import { buildContentRows } from "../utils/editor/contentRows.js";

const LIST_QUERIES = EDITOR_KIND_KEYS.map(getListQueryOptions);

function refetchStaleLists() {
  queryClient.refetchQueries(
    { queryKey: EDITOR_LISTS_KEY, stale: true },
    { cancelRefetch: false },
  );
}

/** `rows` is null until every list has loaded. */
export function useContentRows() {
  const queries = useQueries({ queries: LIST_QUERIES });
  const [isRefreshing, setIsRefreshing] = useState(false);
  useFocusEffect(refetchStaleLists);

  const [listings, events, deals, images] = queries.map(({ data }) => data);
  const rows = useMemo(() => {
    const entriesByKind = { listings, events, deals, "street-images": images };
    const hasLoaded = Object.values(entriesByKind).every(Boolean);
    return hasLoaded ? buildContentRows(entriesByKind) : null;
  }, [listings, events, deals, images]);

  async function refreshRows() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ queryKey: EDITOR_LISTS_KEY });
    setIsRefreshing(false);
  }

  const error = queries.find((query) => query.error)?.error;
  return { rows, error, isRefreshing, refreshRows };
}
