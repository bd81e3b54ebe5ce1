// The scrolling content of a Screen, with the page gutter and even gaps.

import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens.js";

export default function ScrollBody({ contentContainerStyle, ...scrollProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
});
