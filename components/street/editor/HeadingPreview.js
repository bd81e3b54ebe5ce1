// The viewer inside the editor's form, with a line down its middle.

import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { palette } from "../../../theme/palette.js";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../../theme/tokens.js";
import FailureView from "../../common/FailureView.js";
import StatusView from "../../common/StatusView.js";
import LookControls from "../LookControls.js";
import StreetViewer from "../StreetViewer.js";

const PREVIEW_HEIGHT = 340;
const OVERLAY_INSETS = { top: spacing.sm, bottom: MIN_TOUCH_SIZE };

export default function HeadingPreview({ image, places, onViewConeChange }) {
  const viewerRef = useRef(null);
  const isFocused = useIsFocused();
  const [status, setStatus] = useState("loading");
  const [isPlain, setIsPlain] = useState(false);

  return (
    <View style={styles.frame}>
      {isFocused && status !== "failed" && (
        <StreetViewer
          ref={viewerRef}
          image={image}
          isPlain={isPlain}
          defaultView={{ heading: image.heading, pitch: 0 }}
          overlay={{
            imageId: image.id,
            places,
            arrows: [],
            insets: OVERLAY_INSETS,
          }}
          onImageResult={(_id, result) =>
            result === "unsupported"
              ? setIsPlain(true)
              : setStatus(result === "shown" ? "shown" : "failed")
          }
          onViewConeChange={onViewConeChange}
        />
      )}
      {status === "shown" ? (
        <>
          <View style={styles.line} />
          {!isPlain && <LookControls viewerRef={viewerRef} />}
        </>
      ) : (
        <View style={styles.cover}>
          {status === "failed" ? (
            <FailureView onRetry={() => setStatus("loading")} />
          ) : (
            <StatusView isLoading message="Loading the picture…" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: PREVIEW_HEIGHT,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  line: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 2,
    left: "50%",
    marginLeft: -1,
    backgroundColor: palette.highlight,
    boxShadow: `0 0 2px ${palette.text}`,
    pointerEvents: "none",
  },
  cover: { position: "absolute", inset: 0, backgroundColor: palette.bar },
});
