// One uploaded photo in the form's grid, with "Make cover" and "Remove".

import { StyleSheet, useWindowDimensions, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { MAX_COLUMN_WIDTH, spacing } from "../../theme/tokens.js";
import { getCardPhotoUrl } from "../../utils/photoUrls.js";
import Card from "../common/Card.js";
import IconButton from "../common/IconButton.js";
import Photo from "../common/Photo.js";
import Tag from "../common/Tag.js";
import TextButton from "../common/TextButton.js";

export default function PhotoTile({
  url,
  photoNumber,
  isCover,
  onMakeCover,
  onRemove,
}) {
  const isWide = useWindowDimensions().width >= MAX_COLUMN_WIDTH;
  return (
    <View style={[styles.cell, isWide && styles.wideCell]}>
      <Card style={styles.card}>
        <Photo
          url={getCardPhotoUrl(url)}
          alt={`Photo ${photoNumber}`}
          tone="neutral"
          icon="image-outline"
          style={styles.photo}
        />
        <View style={styles.actions}>
          <View style={styles.cover}>
            {isCover ? (
              <Tag label="Cover" tone="accent" />
            ) : (
              <TextButton
                label="Make cover"
                aria-label={`Make cover: photo ${photoNumber}`}
                onPress={onMakeCover}
              />
            )}
          </View>
          <IconButton
            label={`Remove photo ${photoNumber}`}
            icon="trash-outline"
            color={palette.muted}
            onPress={onRemove}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: "50%", padding: spacing.xs },
  wideCell: { width: "33.33%" },
  card: { overflow: "hidden" },
  photo: { aspectRatio: 4 / 3 },
  actions: { flexDirection: "row", alignItems: "center" },
  cover: { flex: 1, paddingLeft: spacing.md },
});
