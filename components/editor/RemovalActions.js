// Archive and Delete, at the end of a stored entry's form.

import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../../theme/tokens.js";
import ActionButton from "../common/ActionButton.js";
import FieldRow from "./FieldRow.js";
import FormSection from "./FormSection.js";
import Hint from "./Hint.js";

/** `archiveProps` and `deleteProps` are ActionButton props. */
export default function RemovalActions({
  isArchived,
  archiveProps,
  deleteProps,
}) {
  return (
    <FormSection title="Archive or delete">
      <FieldRow>
        <ActionButton
          label={isArchived ? "Keep archived" : "Archive"}
          icon={isArchived ? undefined : "archive-outline"}
          variant="secondary"
          {...archiveProps}
        />
        <ActionButton
          label="Delete"
          icon="trash-outline"
          variant="danger"
          {...deleteProps}
        />
      </FieldRow>
      <Hint style={styles.hint}>
        {
          "Archiving hides it from visitors and keeps it for later. Deleting can't be undone."
        }
      </Hint>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  // Lifts the buttons above the position of a confirmation's own button, which a double tap would press.
  hint: { minHeight: MIN_TOUCH_SIZE },
});
