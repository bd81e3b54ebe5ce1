// One choice of temperature and distance units.

import { useSettingsStore } from "../../stores/settingsStore.js";
import { palette } from "../../theme/palette.js";
import Icon from "../common/Icon.js";
import ListRow from "../common/ListRow.js";

export default function UnitsRow({ units, title }) {
  const isSelected = useSettingsStore((state) => state.units === units);
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={title}
      trailing={
        <Icon
          name={isSelected ? "radio-button-on" : "radio-button-off"}
          color={isSelected ? palette.accent : palette.muted}
        />
      }
      onPress={() => useSettingsStore.save({ units })}
    />
  );
}
