// Swipeable photos with previous and next buttons and a counter.

import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import { radii, spacing } from "../../theme/tokens.js";
import { getCardPhotoUrl } from "../../utils/photoUrls.js";
import IconButton from "./IconButton.js";
import Photo from "./Photo.js";
import Typography from "./Typography.js";

export default function PhotoGallery({ photos, name, tone, icon, height }) {
  const scrollRef = useRef(null);
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const photoIndex = Math.min(pageIndex, photos.length - 1);
  const coverPreviewUrl = photos[0] && getCardPhotoUrl(photos[0]);

  if (photos.length <= 1) {
    return (
      <Photo
        url={photos[0]}
        previewUrl={coverPreviewUrl}
        alt={name}
        tone={tone}
        icon={icon}
        iconSize={56}
        style={{ height }}
      />
    );
  }

  function scrollByPages(pageCount) {
    const nextIndex = (photoIndex + pageCount + photos.length) % photos.length;
    scrollRef.current.scrollTo({ x: nextIndex * width });
  }

  return (
    <View
      style={{ height }}
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPageIndex(
            Math.max(0, Math.round(nativeEvent.contentOffset.x / width)),
          )
        }
      >
        {photos.map((url, index) => (
          <Photo
            key={url}
            url={url}
            previewUrl={index === 0 ? coverPreviewUrl : undefined}
            alt={`${name}, photo ${index + 1}`}
            tone={tone}
            icon={icon}
            iconSize={56}
            style={{ width, height }}
          />
        ))}
      </ScrollView>
      <View style={styles.pager}>
        <IconButton
          label="Previous photo"
          icon="chevron-back"
          color={palette.onAccent}
          onPress={() => scrollByPages(-1)}
        />
        <Typography
          variant="captionStrong"
          color={palette.onAccent}
          aria-live="polite"
        >
          {photoIndex + 1} / {photos.length}
        </Typography>
        <IconButton
          label="Next photo"
          icon="chevron-forward"
          color={palette.onAccent}
          onPress={() => scrollByPages(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    height: 34,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.pill,
    backgroundColor: palette.text,
  },
});
