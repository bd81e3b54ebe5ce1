// The Type filter's pill, which names the chosen subcategories.

import { capitalizeFirst } from "../../utils/text.js";
import Pill from "./Pill.js";

export default function SubcategoryPill({ subcategories, onPress }) {
  const [firstSubcategory = "Type", ...otherSubcategories] = subcategories;
  const countSuffix =
    otherSubcategories.length > 0 ? ` +${otherSubcategories.length}` : "";
  return (
    <Pill
      label={capitalizeFirst(firstSubcategory) + countSuffix}
      hasMenu
      isSelected={subcategories.length > 0}
      onPress={onPress}
    />
  );
}
