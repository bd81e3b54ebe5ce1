// A FlashList with the page gutter and gaps between its cards.

import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens.js";

// FlashList follows the first visible item by default, which makes a re-sorted list jump.
const DISABLED_SCROLL_ANCHORING = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

export default function CardList(listProps) {
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  separator: { height: spacing.md },
});
