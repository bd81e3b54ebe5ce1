// The name search and the type and status filters of the content list.

import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { EDITOR_KINDS, STATUS_STYLES } from "../../constants/editor.js";
import { spacing } from "../../theme/tokens.js";
import OptionSheet from "../common/OptionSheet.js";
import Pill from "../common/Pill.js";
import PillRow from "../common/PillRow.js";
import SearchField from "../common/SearchField.js";

const KIND_OPTIONS = [
  { value: null, label: "All types", icon: "albums" },
  ...Object.entries(EDITOR_KINDS).map(([value, { label, icon }]) => ({
    value,
    label,
    icon,
  })),
];

/** `onChange` receives the changed part of `filters`. */
export default function ContentFilters({ filters, onChange }) {
  const [isKindSheetVisible, setIsKindSheetVisible] = useState(false);

  function handleOpenKindSheet() {
    Keyboard.dismiss();
    setIsKindSheetVisible(true);
  }

  return (
    <>
      <SearchField
        label="Find by name"
        value={filters.query}
        style={styles.search}
        onChangeText={(query) => onChange({ query })}
      />
      <PillRow>
        <Pill
          label={EDITOR_KINDS[filters.kind]?.label ?? "Type"}
          hasMenu
          isSelected={filters.kind !== null}
          onPress={handleOpenKindSheet}
        />
        {Object.entries(STATUS_STYLES).map(([status, { label }]) => (
          <Pill
            key={status}
            label={label}
            role="checkbox"
            isSelected={filters.status === status}
            onPress={() =>
              onChange({ status: filters.status === status ? null : status })
            }
          />
        ))}
      </PillRow>
      <OptionSheet
        isVisible={isKindSheetVisible}
        title="Type"
        options={KIND_OPTIONS}
        value={filters.kind}
        onChange={(kind) => onChange({ kind })}
        onClose={() => setIsKindSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
});
