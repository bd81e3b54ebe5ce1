// Search results in one list: places, then events.

import { useEffect, useRef, useState } from "react";
import { ActivityIndicator, Keyboard } from "react-native";

import { MAX_RESULTS_PER_TYPE } from "../../constants/search.js";
import { palette } from "../../theme/palette.js";
import { formatCount } from "../../utils/text.js";
import EventListItem from "../cards/EventListItem.js";
import ListingCard from "../cards/ListingCard.js";
import ActionButton from "../common/ActionButton.js";
import CardList from "../common/CardList.js";
import SectionHeader from "../common/SectionHeader.js";
import Typography from "../common/Typography.js";

// Keeps the events within a short scroll of the top.
const COLLAPSED_LISTING_COUNT = 3;

function buildSectionRows(title, type, entries) {
  return [
    entries.length > 0 && { id: `${type}-header`, type: "header", title },
    ...entries.map((entry) => ({ id: entry.id, type, entry })),
    entries.length === MAX_RESULTS_PER_TYPE && {
      id: `${type}-limit`,
      type: "limit",
    },
  ];
}

function buildRows({ listings, events }, isExpanded) {
  const hiddenCount = listings.length - COLLAPSED_LISTING_COUNT;
  const isCollapsed = !isExpanded && events.length > 0 && hiddenCount > 1;
  const shownListings = isCollapsed
    ? listings.slice(0, COLLAPSED_LISTING_COUNT)
    : listings;
  return [
    ...buildSectionRows("Places", "listing", shownListings),
    isCollapsed && { id: "more", type: "more", hiddenCount },
    ...buildSectionRows("Events", "event", events),
  ].filter(Boolean);
}

/** `isOutdated` means that `results` answer earlier text and newer ones are loading. */
export default function SearchResultList({
  text,
  results,
  isOutdated,
  onOpenListing,
  onOpenEvent,
}) {
  const listRef = useRef(null);
  const [expandedText, setExpandedText] = useState(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text]);

  function renderRow({ item: row }) {
    switch (row.type) {
      case "header":
        return (
          <SectionHeader
            title={row.title}
            trailing={
              isOutdated && (
                <ActivityIndicator
                  color={palette.accent}
                  aria-label="Searching"
                />
              )
            }
          />
        );
      case "listing":
        return (
          <ListingCard
            listing={row.entry}
            showsAddress
            onPress={onOpenListing}
          />
        );
      case "event":
        return <EventListItem event={row.entry} onPress={onOpenEvent} />;
      case "limit":
        return (
          <Typography variant="small" color={palette.muted}>
            These are the best {MAX_RESULTS_PER_TYPE} matches. Add a word to
            narrow your search.
          </Typography>
        );
      case "more":
        return (
          <ActionButton
            label={`Show ${formatCount(row.hiddenCount, "more place")}`}
            variant="secondary"
            onPress={() => setExpandedText(text)}
          />
        );
    }
  }

  return (
    <CardList
      ref={listRef}
      data={buildRows(results, expandedText === text)}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
}
