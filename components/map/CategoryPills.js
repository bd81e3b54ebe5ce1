// Chooses which category the map shows. `category` is undefined for all of them.

import { CATEGORIES, CATEGORY_KEYS } from "../../constants/categories.js";
import { tones } from "../../theme/palette.js";
import Pill from "../common/Pill.js";
import PillRow from "../common/PillRow.js";

export default function CategoryPills({ category, onChange }) {
  return (
    <PillRow>
      <Pill
        label="All"
        role="radio"
        isFloating
        isSelected={!category}
        onPress={() => onChange(undefined)}
      />
      {CATEGORY_KEYS.map((key) => (
        <Pill
          key={key}
          {...CATEGORIES[key]}
          iconColor={tones[key].color}
          role="radio"
          isFloating
          isSelected={category === key}
          onPress={() => onChange(key)}
        />
      ))}
    </PillRow>
  );
}
