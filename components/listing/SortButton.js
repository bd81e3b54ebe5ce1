// Shows and changes a category's sort order.

import { useState } from "react";

import { updateFilters } from "../../stores/filtersStore.js";
import { SORT_ORDERS } from "../../utils/listingQuery.js";
import OptionSheet from "../common/OptionSheet.js";
import TextButton from "../common/TextButton.js";

const SORT_OPTIONS = Object.entries(SORT_ORDERS).map(([value, label]) => ({
  value,
  label,
}));

export default function SortButton({ query: { category, filters } }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = SORT_ORDERS[filters.sortOrder];
  return (
    <>
      <TextButton
        label={label}
        aria-label={`Sort by ${label}`}
        icon="swap-vertical"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title="Sort by"
        options={SORT_OPTIONS}
        value={filters.sortOrder}
        onChange={(sortOrder) => updateFilters(category, { sortOrder })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
