// Chooses a listing by name, as an event's venue or a deal's listing. The form value `name` holds its id.

import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { Keyboard } from "react-native";

import { STATUS_STYLES } from "../../constants/editor.js";
import { useFormField } from "../../hooks/useFormField.js";
import { getListQueryOptions } from "../../stores/editorEntries.js";
import {
  buildContentRows,
  filterContentRows,
} from "../../utils/editor/contentRows.js";
import { getListingIcon } from "../../utils/listingIcon.js";
import { joinDetails } from "../../utils/text.js";
import Banner from "../common/Banner.js";
import ListRow from "../common/ListRow.js";
import RowGroup from "../common/RowGroup.js";
import TextButton from "../common/TextButton.js";
import FieldFrame from "./FieldFrame.js";
import FormSearchField from "./FormSearchField.js";
import Hint from "./Hint.js";

const MAX_MATCHES = 8;

function getRowProps(listing) {
  if (!listing) {
    return {
      icon: "help-circle-outline",
      title: "Listing not found",
      subtitle: "Someone has just added or deleted it.",
    };
  }
  return {
    icon: getListingIcon(listing),
    title: listing.name,
    subtitle: joinDetails(STATUS_STYLES[listing.status].label, listing.address),
  };
}

/**
 * `recentCount` last edited listings are offered before anything is typed. `hiddenMessage` appears
 * when the chosen listing is not published. The optional `onSelect` receives the listing, or null.
 */
export default function ListingPicker({
  name,
  recentCount = 0,
  hiddenMessage,
  onSelect,
}) {
  const { label, value, error, onChange, viewRef } = useFormField(name);
  const [query, setQuery] = useState("");
  const listQuery = useQuery(getListQueryOptions("listings"));
  const listings = listQuery.data;
  const rows = useMemo(
    () => buildContentRows({ listings: listings ?? [] }),
    [listings],
  );
  const chosenListing = listings?.find((listing) => listing.id === value);

  function handleSelect(listing) {
    Keyboard.dismiss();
    setQuery("");
    onChange(listing?.id ?? null);
    onSelect?.(listing);
  }

  function renderLoadStatus() {
    if (!listQuery.error) {
      return <Hint>Loading listings…</Hint>;
    }
    const action = { label: "Try again", onPress: () => listQuery.refetch() };
    return <Banner message={listQuery.error.message} action={action} />;
  }

  function renderChoice() {
    const changeButton = (
      <TextButton
        label="Change"
        aria-label={`Change ${label.toLowerCase()}`}
        onPress={() => handleSelect(null)}
      />
    );
    return (
      <>
        <RowGroup>
          <ListRow {...getRowProps(chosenListing)} trailing={changeButton} />
        </RowGroup>
        {chosenListing && chosenListing.status !== "published" && (
          <Banner message={hiddenMessage} />
        )}
      </>
    );
  }

  function renderSearch() {
    const matches = filterContentRows(rows, { query });
    const shownCount = query.trim() ? MAX_MATCHES : recentCount;
    return (
      <>
        <FormSearchField
          label="Find a listing"
          value={query}
          onChangeText={setQuery}
        />
        <RowGroup>
          {matches.slice(0, shownCount).map(({ entry }) => (
            <ListRow
              key={entry.id}
              {...getRowProps(entry)}
              onPress={() => handleSelect(entry)}
            />
          ))}
        </RowGroup>
        {matches.length === 0 && (
          <Hint>
            {rows.length === 0
              ? "The guide has no listings yet."
              : "No listing has that name."}
          </Hint>
        )}
      </>
    );
  }

  return (
    <FieldFrame ref={viewRef} label={label} error={error}>
      {!listings && renderLoadStatus()}
      {listings && (value ? renderChoice() : renderSearch())}
    </FieldFrame>
  );
}
