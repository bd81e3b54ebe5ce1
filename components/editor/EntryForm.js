// The one form for every kind of entry: scrolling fields, the actions, and their confirmations.

import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { FormProvider } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { EntryFormContext } from "../../context/EntryFormContext.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useEntryActions } from "../../hooks/useEntryActions.js";
import { useFormScroll } from "../../hooks/useFormScroll.js";
import { useUnsavedChangesGuard } from "../../hooks/useUnsavedChangesGuard.js";
import { showSnackbar } from "../../stores/snackbarStore.js";
import { spacing } from "../../theme/tokens.js";
import ConfirmSheet from "../common/ConfirmSheet.js";
import ScrollBody from "../common/ScrollBody.js";
import ActionBar from "./ActionBar.js";
import ChoiceSheet from "./ChoiceSheet.js";
import EntryStatus from "./EntryStatus.js";
import RemovalActions from "./RemovalActions.js";

export default function EntryForm({ definition, initialEntry, children }) {
  const navigation = useNavigation();
  const [isFinished, setIsFinished] = useState(false);
  const { requestConfirmation, sheetProps } = useConfirmation();
  const { scrollViewRef, contentRef, scrollToView } = useFormScroll();
  const { form, storedEntry, pendingAction, ...actions } = useEntryActions({
    definition,
    initialEntry,
    requestConfirmation,
    onFinish(message) {
      showSnackbar(message);
      setIsFinished(true);
    },
  });

  useUnsavedChangesGuard(
    form.formState.isDirty && !isFinished,
    requestConfirmation,
  );
  // Navigates in an effect, after the render that releases the guard.
  useEffect(() => {
    if (isFinished) {
      navigation.popTo("EditorContent");
    }
  }, [isFinished, navigation]);

  const isLocked = pendingAction !== null || isFinished;
  const getSaveProps = (status) => ({
    isBusy: pendingAction === status,
    isDisabled: isLocked,
    onPress: () => actions.saveWithStatus(status),
  });
  const publishLabel =
    storedEntry?.status === "published" ? "Save changes" : "Publish";

  return (
    <FormProvider {...form}>
      <ScrollBody ref={scrollViewRef}>
        <View
          ref={contentRef}
          style={[styles.sections, isLocked && styles.locked]}
        >
          {storedEntry && <EntryStatus entry={storedEntry} />}
          <EntryFormContext
            value={{ definition, entry: storedEntry, scrollToView }}
          >
            {children}
          </EntryFormContext>
          {storedEntry && (
            <RemovalActions
              isArchived={storedEntry.status === "archived"}
              archiveProps={getSaveProps("archived")}
              deleteProps={{
                isBusy: pendingAction === "delete",
                isDisabled: isLocked,
                onPress: actions.requestDeletion,
              }}
            />
          )}
        </View>
      </ScrollBody>
      <ActionBar
        failureMessage={actions.failureMessage}
        secondaryProps={{ label: "Save draft", ...getSaveProps("draft") }}
        primaryProps={{ label: publishLabel, ...getSaveProps("published") }}
      />
      <ConfirmSheet {...sheetProps} />
      <ChoiceSheet
        title="There's a newer version"
        message={actions.conflictMessage}
        hint="“Keep mine” saves the fields you changed on top of that version. “Load theirs” discards your changes."
        primaryProps={{ label: "Keep mine", onPress: actions.keepLocalEdits }}
        secondaryProps={{
          label: "Load theirs",
          onPress: actions.loadRemoteVersion,
        }}
        onClose={actions.dismissConflict}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  locked: { pointerEvents: "box-only" },
});
