// The Type filter's sheet: each subcategory of `entries`, with its count.

import { countSubcategories } from "../../utils/listingQuery.js";
import { capitalizeFirst } from "../../utils/text.js";
import OptionSheet from "./OptionSheet.js";

export default function SubcategorySheet({
  entries,
  value,
  getIcon,
  ...sheetProps
}) {
  const options = countSubcategories(entries, value).map(
    ([subcategory, count]) => ({
      value: subcategory,
      label: `${capitalizeFirst(subcategory)} (${count})`,
      icon: getIcon?.(subcategory),
    }),
  );
  return (
    <OptionSheet title="Type" options={options} value={value} {...sheetProps} />
  );
}
