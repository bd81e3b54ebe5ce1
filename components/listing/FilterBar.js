// The four filters of a category, in one scrolling row.

import { useState } from "react";

import { PRICE_LEVELS } from "../../constants/content.js";
import { updateFilters } from "../../stores/filtersStore.js";
import { getListingIcon } from "../../utils/listingIcon.js";
import { formatCount } from "../../utils/text.js";
import { formatPriceLevel } from "../../utils/units.js";
import OptionSheet from "../common/OptionSheet.js";
import Pill from "../common/Pill.js";
import PillRow from "../common/PillRow.js";
import SubcategoryPill from "../common/SubcategoryPill.js";
import SubcategorySheet from "../common/SubcategorySheet.js";

const PRICE_NAMES = ["Inexpensive", "Moderate", "Upscale", "Luxury"];

function getPriceOptions(listings) {
  return PRICE_LEVELS.map((value, index) => {
    const count = listings.filter(
      ({ priceLevel }) => priceLevel === value,
    ).length;
    return {
      value,
      label: `${formatPriceLevel(value)} · ${PRICE_NAMES[index]} (${count})`,
    };
  });
}

export default function FilterBar({ query }) {
  const { subcategories, priceLevels, isOpenNow, hasDeal } = query.filters;
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = {
    isVisible: true,
    doneLabel: `Show ${formatCount(query.matches.length, "place")}`,
    onClose: () => setOpenSheet(null),
  };

  function changeFilters(changes) {
    updateFilters(query.category, changes);
  }

  return (
    <>
      <PillRow>
        <Pill
          label="Open now"
          role="checkbox"
          isSelected={isOpenNow}
          onPress={() => changeFilters({ isOpenNow: !isOpenNow })}
        />
        <Pill
          label="Has deal"
          role="checkbox"
          isSelected={hasDeal}
          onPress={() => changeFilters({ hasDeal: !hasDeal })}
        />
        <SubcategoryPill
          subcategories={subcategories}
          onPress={() => setOpenSheet("type")}
        />
        <Pill
          label={priceLevels.map(formatPriceLevel).join(", ") || "Price"}
          hasMenu
          isSelected={priceLevels.length > 0}
          onPress={() => setOpenSheet("price")}
        />
      </PillRow>
      {openSheet === "type" && (
        <SubcategorySheet
          entries={query.categoryListings}
          getIcon={(subcategory) =>
            getListingIcon({ category: query.category, subcategory })
          }
          value={subcategories}
          onChange={(value) => changeFilters({ subcategories: value })}
          {...sheetProps}
        />
      )}
      {openSheet === "price" && (
        <OptionSheet
          title="Price"
          options={getPriceOptions(query.categoryListings)}
          value={priceLevels}
          onChange={(value) =>
            changeFilters({ priceLevels: [...value].sort() })
          }
          {...sheetProps}
        />
      )}
    </>
  );
}
