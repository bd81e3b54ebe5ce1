// Chooses which category the map shows. `category` is undefined for all of them.

import { useEffect, useRef } from "react";

import { CATEGORIES, CATEGORY_KEYS } from "../../constants/categories.js";
import { tones } from "../../theme/palette.js";
import Pill from "../common/Pill.js";
import PillRow from "../common/PillRow.js";

export default function CategoryPills({ category, onChange }) {
  const rowRef = useRef(null);
  // On a narrow screen the later categories start outside the row.
  const isNearEnd = CATEGORY_KEYS.indexOf(category) >= CATEGORY_KEYS.length / 2;

  useEffect(() => {
    if (isNearEnd) {
      rowRef.current.scrollToEnd();
    }
  }, [isNearEnd]);

  return (
    <PillRow ref={rowRef}>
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
