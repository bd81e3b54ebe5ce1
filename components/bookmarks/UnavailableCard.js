// A bookmark whose target is not in the guide on this device.

import { StyleSheet } from "react-native";

import { useGuideStore } from "../../stores/guideStore.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import Card from "../common/Card.js";
import IconButton from "../common/IconButton.js";
import ListRow from "../common/ListRow.js";

const TARGET_TYPES = {
  listing: { kind: "listings", fallbackName: "A saved place" },
  event: { kind: "events", fallbackName: "A saved event" },
};

export default function UnavailableCard({ bookmark, onRemove }) {
  const { kind, fallbackName } = TARGET_TYPES[bookmark.targetType];
  const isListLoaded = useGuideStore((state) => state[kind].syncedAt !== null);
  const name = bookmark.name ?? fallbackName;
  return (
    <Card>
      <ListRow
        icon={isListLoaded ? "trail-sign-outline" : "cloud-download-outline"}
        title={name}
        subtitle={
          isListLoaded
            ? "No longer available"
            : "Details appear once the guide downloads"
        }
        trailing={
          <IconButton
            label={`Remove ${name}`}
            icon="trash-outline"
            color={palette.danger}
            style={styles.remove}
            onPress={onRemove}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -spacing.md },
});
