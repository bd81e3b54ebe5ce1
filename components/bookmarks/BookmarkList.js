// The bookmarks, grouped by type. Pulling down refreshes both the guide and the account.

import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { BookmarkRemovalContext } from "../../context/BookmarkRemovalContext.js";
import { useEvents, useListingsById } from "../../hooks/useGuide.js";
import { useGuideRefresh } from "../../hooks/useGuideRefresh.js";
import { refreshAccount } from "../../stores/accountSync.js";
import { removeBookmarkWithUndo } from "../../stores/bookmarksStore.js";
import { spacing } from "../../theme/tokens.js";
import { buildBookmarkRows } from "../../utils/bookmarkRows.js";
import CardList from "../common/CardList.js";
import SectionHeader from "../common/SectionHeader.js";
import SyncBanner from "../common/SyncBanner.js";
import BookmarkRow from "./BookmarkRow.js";

export default function BookmarkList({
  bookmarks,
  isNewestFirst,
  onOpenListing,
  onOpenEvent,
}) {
  const { isRefreshing, refreshGuide } = useGuideRefresh();
  const listingsById = useListingsById();
  const events = useEvents();
  const eventsById = useMemo(
    () => new Map(events.map((event) => [event.id, event])),
    [events],
  );
  const rows = useMemo(
    () => buildBookmarkRows(bookmarks, { isNewestFirst }),
    [bookmarks, isNewestFirst],
  );

  function handleRefresh() {
    refreshAccount();
    refreshGuide();
  }

  function renderRow({ item: { title, bookmark } }) {
    if (!bookmark) {
      return <SectionHeader title={title} />;
    }
    return (
      <BookmarkRow
        bookmark={bookmark}
        listing={listingsById.get(bookmark.targetId)}
        event={eventsById.get(bookmark.targetId)}
        onOpenListing={onOpenListing}
        onOpenEvent={onOpenEvent}
      />
    );
  }

  return (
    <BookmarkRemovalContext value={removeBookmarkWithUndo}>
      <CardList
        data={rows}
        getItemType={(row) => row.bookmark?.targetType ?? "header"}
        renderItem={renderRow}
        ListHeaderComponent={<SyncBanner style={styles.banner} />}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
      />
    </BookmarkRemovalContext>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
