// The frame of a detail screen: a gallery under floating buttons, then scrolling content.

import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "../../theme/palette.js";
import {
  columnStyle,
  MAX_COLUMN_WIDTH,
  MIN_TOUCH_SIZE,
  spacing,
} from "../../theme/tokens.js";
import BackButton from "./BackButton.js";
import PhotoGallery from "./PhotoGallery.js";
import Typography from "./Typography.js";

const PHOTO_ASPECT_RATIO = 1.6;
const NO_PHOTO_HEIGHT = 160;
const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.md;

/** `actions` are floating buttons for the top right. `tone` and `icon` stand in for missing `photos`. */
export default function DetailPage({
  name,
  photos,
  tone,
  icon,
  actions,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [isPastGallery, setIsPastGallery] = useState(false);
  const galleryHeight =
    photos.length > 0
      ? Math.min(width, MAX_COLUMN_WIDTH) / PHOTO_ASPECT_RATIO
      : NO_PHOTO_HEIGHT;

  useEffect(() => navigation.setOptions({ title: name }), [navigation, name]);

  return (
    <View role="main" style={styles.page}>
      <View
        style={[
          styles.bar,
          { paddingTop: insets.top },
          isPastGallery && styles.opaqueBar,
        ]}
      >
        <View style={styles.barContent}>
          <BackButton isFloating />
          <Typography
            variant="subheading"
            numberOfLines={1}
            style={styles.barTitle}
            aria-hidden
          >
            {isPastGallery && name}
          </Typography>
          {actions}
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        contentContainerStyle={[columnStyle, { paddingBottom: insets.bottom }]}
        onScroll={({ nativeEvent }) =>
          setIsPastGallery(
            nativeEvent.contentOffset.y > galleryHeight - BAR_HEIGHT,
          )
        }
      >
        <PhotoGallery
          photos={photos}
          name={name}
          tone={tone}
          icon={icon}
          height={galleryHeight + insets.top}
        />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: "box-none",
  },
  opaqueBar: {
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
    pointerEvents: "auto",
  },
  barContent: {
    ...columnStyle,
    height: BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  barTitle: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg },
});
