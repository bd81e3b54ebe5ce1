// The content list of a signed-in editor, with its header actions and its loading, failed and empty states.

import { useState } from "react";
import { StyleSheet } from "react-native";

import { useContentRows } from "../../hooks/useContentRows.js";
import { spacing } from "../../theme/tokens.js";
import ActionButton from "../common/ActionButton.js";
import FailureView from "../common/FailureView.js";
import RefreshButton from "../common/RefreshButton.js";
import Screen from "../common/Screen.js";
import ScrollBody from "../common/ScrollBody.js";
import StatusView from "../common/StatusView.js";
import ContentList from "./ContentList.js";
import NewEntrySheet from "./NewEntrySheet.js";

/** `onOpen({ kind, entry })` omits `entry` for a new one. */
export default function ContentBrowser({ title, onOpen }) {
  const { rows, error, isRefreshing, refreshRows } = useContentRows();
  const [isNewSheetVisible, setIsNewSheetVisible] = useState(false);

  function handleCreate(kind) {
    setIsNewSheetVisible(false);
    onOpen({ kind });
  }

  function renderBody() {
    if (!rows) {
      return error ? (
        <FailureView
          error={error}
          offlineMessage="Editing the guide needs a connection."
          onRetry={refreshRows}
        />
      ) : (
        <StatusView isLoading message="Loading the guide's content…" />
      );
    }
    if (rows.length === 0) {
      return (
        <ScrollBody>
          <StatusView
            icon="storefront-outline"
            title="Start the guide"
            message="Add a place to stay, play, dine or shop. Events and deals can then link to it."
            action={{
              label: "Add the first listing",
              onPress: () => handleCreate("listings"),
            }}
          />
        </ScrollBody>
      );
    }
    return (
      <ContentList
        rows={rows}
        error={error}
        isRefreshing={isRefreshing}
        onRefresh={refreshRows}
        onOpenRow={onOpen}
      />
    );
  }

  return (
    <Screen
      title={title}
      trailing={
        <>
          <RefreshButton isDisabled={isRefreshing} onPress={refreshRows} />
          <ActionButton
            label="New"
            icon="add"
            style={styles.newButton}
            onPress={() => setIsNewSheetVisible(true)}
          />
        </>
      }
    >
      {renderBody()}
      <NewEntrySheet
        isVisible={isNewSheetVisible}
        onSelect={handleCreate}
        onClose={() => setIsNewSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  newButton: { gap: spacing.xs, paddingLeft: spacing.sm },
});
