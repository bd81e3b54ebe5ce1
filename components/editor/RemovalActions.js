// Archive and Delete, at the end of a stored entry's form.

import ActionButton from "../common/ActionButton.js";
import FieldRow from "./FieldRow.js";
import FormSection from "./FormSection.js";

/** `archiveProps` and `deleteProps` are ActionButton props. */
export default function RemovalActions({
  isArchived,
  archiveProps,
  deleteProps,
}) {
  return (
    <FormSection
      title="Archive or delete"
      hint="Archiving hides it from visitors and keeps it for later. Deleting can't be undone."
    >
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
    </FormSection>
  );
}
