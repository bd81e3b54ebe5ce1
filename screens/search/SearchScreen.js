// Searches places and events as the visitor types.

import { useEffect, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import Screen from "../../components/common/Screen.js";
import SearchField from "../../components/common/SearchField.js";
import SearchResults from "../../components/search/SearchResults.js";
import SearchSuggestions from "../../components/search/SearchSuggestions.js";
import { usePositionRequest } from "../../hooks/useOrigin.js";
import { spacing } from "../../theme/tokens.js";

export default function SearchScreen({ navigation, route }) {
  const [text, setText] = useState(String(route.params?.q ?? ""));
  usePositionRequest();

  // Keeps the text in the link, so that it survives a reload.
  useEffect(
    () => navigation.setParams({ q: text || undefined }),
    [navigation, text],
  );

  function openEntry(routeName, { id }) {
    Keyboard.dismiss();
    navigation.navigate(routeName, { id });
  }

  function handleSuggestion(suggestion) {
    Keyboard.dismiss();
    setText(suggestion);
  }

  return (
    <Screen title="Search">
      <SearchField
        label="Search places and events"
        autoFocus
        value={text}
        style={styles.field}
        onChangeText={setText}
      />
      {text.trim() === "" ? (
        <SearchSuggestions onSelect={handleSuggestion} />
      ) : (
        <SearchResults
          text={text}
          onOpenListing={(listing) => openEntry("Listing", listing)}
          onOpenEvent={(event) => openEntry("Event", event)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
});
