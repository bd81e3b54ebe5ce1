// The layout that listing and event cards share: a photo, tags, text and a heart.

import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../theme/tokens.js";
import { getCardPhotoUrl } from "../../utils/photoUrls.js";
import Card from "../common/Card.js";
import Photo from "../common/Photo.js";
import Tag from "../common/Tag.js";
import Touchable from "../common/Touchable.js";
import Typography from "../common/Typography.js";
import BookmarkButton from "./BookmarkButton.js";

/** `targetType` is "listing" or "event". `onPress` receives `entry`. `children` are the lines under `name`. */
export default function EntryCard({
  entry,
  targetType,
  name,
  tone,
  icon,
  extraTag,
  footer,
  onPress,
  style,
  children,
}) {
  const [coverUrl] = entry.photos;
  return (
    <Card testID={`${targetType}-card`} style={style}>
      <Touchable style={styles.body} onPress={() => onPress(entry)}>
        <Photo
          url={coverUrl && getCardPhotoUrl(coverUrl)}
          tone={tone}
          icon={icon}
          style={styles.photo}
        />
        <View style={styles.text}>
          <View style={styles.tags}>
            <Tag label={entry.subcategory} tone={tone} />
            {extraTag}
          </View>
          <Typography
            testID={`${targetType}-name`}
            variant="subheading"
            numberOfLines={2}
          >
            {name}
          </Typography>
          {children}
        </View>
      </Touchable>
      <BookmarkButton
        targetType={targetType}
        targetId={entry.id}
        name={name}
        style={styles.heart}
      />
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: "row", gap: spacing.md, padding: 10 },
  photo: {
    width: "28%",
    maxWidth: 96,
    aspectRatio: 1,
    alignSelf: "flex-start",
    borderRadius: radii.photo,
  },
  text: { flex: 1, gap: 2 },
  tags: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    marginRight: spacing.xxl,
    marginBottom: 3,
  },
  heart: { position: "absolute", top: 0, right: 2 },
});
