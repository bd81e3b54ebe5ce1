// The filtered rows of the content list, with selection and bulk actions.

import { useDeferredValue, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { useBulkStatus } from "../../hooks/useBulkStatus.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { spacing } from "../../theme/tokens.js";
import { filterContentRows } from "../../utils/editor/contentRows.js";
import { formatEntryCount } from "../../utils/editor/entryText.js";
import Banner from "../common/Banner.js";
import CardList from "../common/CardList.js";
import ConfirmSheet from "../common/ConfirmSheet.js";
import StatusView from "../common/StatusView.js";
import ActionBar from "./ActionBar.js";
import ContentFilters from "./ContentFilters.js";
import ContentRow from "./ContentRow.js";
import ContentSummary from "./ContentSummary.js";

const NO_FILTERS = { query: "", kind: null, status: null };

function getEmptyProps({ query, status }) {
  return status === "draft" && query === ""
    ? { icon: "checkmark-done", title: "No drafts left" }
    : {
        icon: "search",
        title: "Nothing matches",
        message: "Try another name, type or status.",
      };
}

/** `error` is a failed refresh, which leaves `rows` as they were. */
export default function ContentList({
  rows,
  error,
  isRefreshing,
  onRefresh,
  onOpenRow,
}) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const appliedFilters = useDeferredValue(filters);
  const shownRows = useMemo(
    () => filterContentRows(rows, appliedFilters),
    [rows, appliedFilters],
  );
  const { requestConfirmation, sheetProps } = useConfirmation();
  const bulk = useBulkStatus(shownRows, requestConfirmation);
  const failedCount = bulk.rows.filter((row) => row.failureMessage).length;
  const clearFilters = () => setFilters(NO_FILTERS);

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [appliedFilters, failedCount]);

  const getActionProps = (verb, status, onPress) => ({
    label: `${verb} ${bulk.selectedCount.toLocaleString("en-US")}`,
    isBusy: bulk.pendingStatus === status,
    isDisabled: bulk.pendingStatus !== null,
    onPress,
  });

  return (
    <>
      <ContentFilters
        filters={filters}
        onChange={(changes) => setFilters({ ...filters, ...changes })}
      />
      <ContentSummary
        shownCount={shownRows.length}
        totalCount={rows.length}
        isFiltered={Object.values(filters).some(Boolean)}
        isAllSelected={bulk.isAllSelected}
        onToggleAll={bulk.toggleAll}
        onClearFilters={clearFilters}
      />
      <CardList
        ref={listRef}
        data={bulk.rows}
        keyExtractor={(row) => row.entry.id}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        renderItem={({ item: row }) => (
          <ContentRow
            row={row}
            isSelected={bulk.selectedIds.has(row.entry.id)}
            onToggle={bulk.toggleRow}
            onOpen={onOpenRow}
          />
        )}
        ListHeaderComponent={
          <>
            {error && (
              <Banner
                message={`This list may be out of date. ${error.message}`}
                style={styles.banner}
              />
            )}
            {failedCount > 0 && (
              <Banner
                tone="danger"
                icon="alert-circle"
                message={`${formatEntryCount(failedCount)} couldn't be changed. See why below.`}
                style={styles.banner}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <StatusView
            {...getEmptyProps(appliedFilters)}
            action={{ label: "Clear filters", onPress: clearFilters }}
          />
        }
      />
      {bulk.selectedCount > 0 && (
        <ActionBar
          secondaryProps={getActionProps(
            "Archive",
            "archived",
            bulk.archiveSelection,
          )}
          primaryProps={getActionProps(
            "Publish",
            "published",
            bulk.publishSelection,
          )}
        />
      )}
      <ConfirmSheet {...sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
