// Selection in the content list, and publishing or archiving it. Rows that a filter hides are never changed.

import { useCallback, useMemo, useState } from "react";

import { changeStatuses } from "../stores/editorEntries.js";
import { showSnackbar } from "../stores/snackbarStore.js";
import { applyRefusals, collectRefusals } from "../utils/editor/refusals.js";
import { formatEntryCount } from "../utils/editor/entryText.js";

/** `confirm` comes from `useConfirmation`. The returned `rows` are `shownRows` with the refused ones first. */
export function useBulkStatus(shownRows, confirm) {
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const [pendingStatus, setPendingStatus] = useState(null);
  const [refusals, setRefusals] = useState(() => new Map());
  const rows = useMemo(
    () => applyRefusals(shownRows, refusals),
    [shownRows, refusals],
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
    const rows = isAllSelected ? [] : shownRows;
    setSelectedIds(new Set(rows.map((row) => row.entry.id)));
  }

  function reportResult(status, failures) {
    setRefusals(collectRefusals(selectedRows, failures));
    setSelectedIds(new Set());
    const changedCount = selectedRows.length - failures.length;
    if (changedCount > 0) {
      showSnackbar(`${formatEntryCount(changedCount)} ${status}.`);
    }
  }

  async function changeSelection(status) {
    setPendingStatus(status);
    try {
      reportResult(status, await changeStatuses(selectedRows, status));
    } catch (error) {
      showSnackbar(`Not finished. ${error.message}`);
    }
    setPendingStatus(null);
  }

  async function archiveSelection() {
    const publishedCount = selectedRows.filter(
      (row) => row.entry.status === "published",
    ).length;
    const isConfirmed =
      publishedCount === 0 ||
      (await confirm({
        title: `Archive ${formatEntryCount(selectedRows.length)}?`,
        message: `This takes ${formatEntryCount(publishedCount)} off the guide. You can publish again at any time.`,
        confirmLabel: "Archive",
      }));
    if (isConfirmed) {
      await changeSelection("archived");
    }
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
    archiveSelection,
  };
}
