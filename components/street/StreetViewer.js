// Loads the viewer on demand, and shows the preview as a plain picture where the viewer cannot run.

import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import {
  ActivityIndicator,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { SECOND_MS } from "../../constants/time.js";
import { useSettingsStore } from "../../stores/settingsStore.js";
import { palette } from "../../theme/palette.js";

// A WebView can stay blank without reporting an error.
const READY_TIMEOUT_MS = 10 * SECOND_MS;
const WEB_VIEW_PROPS = {
  scrollEnabled: false,
  bounces: false,
  contentInsetAdjustmentBehavior: "never",
  automaticallyAdjustContentInsets: false,
};
const VIEWER_QUERY = {
  queryKey: ["streetViewer"],
  queryFn: async () => ({
    ViewerPage: (await import("./viewer/ViewerPage.js")).default,
  }),
  staleTime: "static",
  gcTime: Infinity,
};

/**
 * Calls `onImageResult(imageId, result)` with "shown", "failed" or "unsupported"; the parent answers
 * the last with `isPlain`. Other props go to ViewerPage.
 */
export default function StreetViewer({
  ref,
  image,
  overlay,
  isPlain,
  onImageResult,
  ...pageProps
}) {
  const { data, isError, isFetching } = useQuery(VIEWER_QUERY);
  const units = useSettingsStore((state) => state.units);
  const { fontScale } = useWindowDimensions();
  // Only Android's WebView applies the system text size.
  const pageFontScale = Platform.OS === "android" ? fontScale : 1;
  const [isReady, setIsReady] = useState(false);
  const [hasResult, setHasResult] = useState(false);
  // On phones a ref stays bound to its first WebView, and has a method only once the page registers it.
  const pageRef = useRef(null);
  useImperativeHandle(ref, () => ({
    panView: (offset) => pageRef.current?.panView?.(offset),
    zoomView: (stepCount) => pageRef.current?.zoomView?.(stepCount),
    faceDirection: (direction) => pageRef.current?.faceDirection?.(direction),
  }));
  const reportResult = useEffectEvent((result) =>
    onImageResult(image.id, result),
  );

  useEffect(() => {
    if (isError && !isFetching) {
      reportResult("failed");
    }
  }, [isError, isFetching]);

  useEffect(() => {
    if (!data || isReady || isPlain) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => reportResult("unsupported"),
      READY_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [data, isReady, isPlain]);

  return (
    <View style={styles.frame}>
      {isPlain && (
        <Image
          source={image.previewUrl}
          contentFit="contain"
          accessibilityLabel="Still picture of the street"
          style={styles.picture}
          onLoad={() => onImageResult(image.id, "shown")}
          onError={() => onImageResult(image.id, "failed")}
        />
      )}
      {!isPlain && data && (
        <data.ViewerPage
          {...pageProps}
          ref={pageRef}
          dom={WEB_VIEW_PROPS}
          image={image}
          overlay={{ ...overlay, units, fontScale: pageFontScale }}
          onReady={() => setIsReady(true)}
          onImageResult={(id, result) => {
            setHasResult(true);
            onImageResult(id, result);
          }}
        />
      )}
      {!isPlain && !hasResult && (
        <ActivityIndicator
          size="large"
          color={palette.onAccent}
          aria-label="Loading the picture"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.text },
  picture: { flex: 1 },
});
