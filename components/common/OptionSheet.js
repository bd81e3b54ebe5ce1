// A sheet for choosing one value, or several when `value` is an array.

import { palette } from "../../theme/palette.js";
import ActionButton from "./ActionButton.js";
import Icon from "./Icon.js";
import ListRow from "./ListRow.js";
import RowGroup from "./RowGroup.js";
import Sheet from "./Sheet.js";

const ICONS = {
  checkbox: { selected: "checkbox", unselected: "square-outline" },
  radio: { selected: "radio-button-on", unselected: "radio-button-off" },
};

/** Each option is `{ value, label, subtitle?, icon? }`. */
export default function OptionSheet({
  options,
  value,
  onChange,
  doneLabel = "Done",
  onClose,
  ...sheetProps
}) {
  const isMultiple = Array.isArray(value);
  const role = isMultiple ? "checkbox" : "radio";
  const selectedValues = isMultiple ? value : [value];

  function handleSelect(optionValue) {
    if (!isMultiple) {
      onChange(optionValue);
      onClose();
    } else if (value.includes(optionValue)) {
      onChange(value.filter((selectedValue) => selectedValue !== optionValue));
    } else {
      onChange([...value, optionValue]);
    }
  }

  return (
    <Sheet
      onClose={onClose}
      footer={
        isMultiple && <ActionButton label={doneLabel} onPress={onClose} />
      }
      {...sheetProps}
    >
      <RowGroup>
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <ListRow
              key={String(option.value)}
              role={role}
              aria-checked={isSelected}
              icon={option.icon}
              title={option.label}
              subtitle={option.subtitle}
              trailing={
                <Icon
                  name={
                    isSelected ? ICONS[role].selected : ICONS[role].unselected
                  }
                  size={22}
                  color={isSelected ? palette.accent : palette.muted}
                />
              }
              onPress={() => handleSelect(option.value)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
