// A small framed map with one pin. With `onPick` it can be panned, and a tap reports `{ lat, lng }`.

import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { STREET_ZOOM } from "../../constants/mapLayers.js";
import Card from "../common/Card.js";
import MapSurface from "./MapSurface.js";

/** `pin` is `{ lat, lng, category? }` or null. The camera moves when the coordinates of `center` change. */
export default function PinMap({
  label,
  pin,
  origin,
  center: { lat, lng },
  zoom = STREET_ZOOM,
  height = 180,
  onPick,
  onLongPress = onPick,
}) {
  const camera = useMemo(
    () => ({ center: { lat, lng }, zoom }),
    [lat, lng, zoom],
  );
  // A covered screen gives up its map, which holds a GL context.
  const isFocused = useIsFocused();
  return (
    <Card style={[styles.frame, { height }]}>
      {isFocused && (
        <MapSurface
          label={label}
          selectedPin={pin}
          origin={origin}
          camera={camera}
          isCompact
          isInteractive={Boolean(onPick)}
          onPress={onPick}
          onLongPress={onLongPress}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
