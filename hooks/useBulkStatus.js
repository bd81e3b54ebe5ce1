// Selection in the content list, and publishing or archiving it. Rows that a filter hides are never changed.

import { useCallback, useMemo, useState } from "react";

import { changeStatuses } from "../stores/editorEntries.js";
import { showSnackbar } from "../stores/snackbarStore.js";
import { applyFailures, indexFailures } from "../utils/editor/bulkFailures.js";
import {
  describeBulkResult,
  getBulkConfirmation,
} from "../utils/editor/saveMessages.js";

/** `requestConfirmation` comes from `useConfirmation`. The returned `rows` are `shownRows` with the refused ones first. */
export function useBulkStatus(shownRows, requestConfirmation) {
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const [pendingStatus, setPendingStatus] = useState(null);
  const [failuresById, setFailuresById] = useState(() => new Map());
  const rows = useMemo(
    () => applyFailures(shownRows, failuresById),
    [shownRows, failuresById],
  );
  const selectedRows = useMemo(
    () => shownRows.filter((row) => selectedIds.has(row.entry.id)),
    [shownRows, selectedIds],
  );
  const isAllSelected = selectedRows.length === shownRows.length;

  const toggleRow = useCallback(({ entry }) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(entry.id)) {
        ids.add(entry.id);
      }
      return ids;
    });
  }, []);

  function toggleAll() {
    const rowsToSelect = isAllSelected ? [] : shownRows;
    setSelectedIds(new Set(rowsToSelect.map((row) => row.entry.id)));
  }

  function reportResult(status, failures) {
    setFailuresById(indexFailures(selectedRows, failures));
    setSelectedIds(new Set());
    const message = describeBulkResult(selectedRows.length, status, failures);
    if (message) {
      showSnackbar(message);
    }
  }

  async function changeSelection(status) {
    const entries = selectedRows.map((row) => row.entry);
    const confirmation = getBulkConfirmation(entries, status);
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    setPendingStatus(status);
    try {
      reportResult(status, await changeStatuses(selectedRows, status));
    } catch (error) {
      showSnackbar(`Not finished. ${error.message}`);
    }
    setPendingStatus(null);
  }

  return {
    rows,
    selectedIds,
    selectedCount: selectedRows.length,
    isAllSelected,
    pendingStatus,
    toggleRow,
    toggleAll,
    publishSelection: () => changeSelection("published"),
    archiveSelection: () => changeSelection("archived"),
  };
}
