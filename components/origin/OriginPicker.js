// Chooses a virtual origin on a map with a tap and a button, as an alternative to a long press.

import { useState } from "react";

import { palette } from "../../theme/palette.js";
import ActionButton from "../common/ActionButton.js";
import Typography from "../common/Typography.js";
import PinMap from "../map/PinMap.js";

const PICKER_ZOOM = 13;

export default function OriginPicker({ origin, onSelect }) {
  const [point, setPoint] = useState(null);
  return (
    <>
      <Typography color={palette.muted}>
        See what is near your hotel or your next stop. Search above, or tap a
        spot on the map.
      </Typography>
      <PinMap
        label="Map for choosing a spot"
        pin={point}
        center={origin}
        zoom={PICKER_ZOOM}
        height={280}
        onPick={setPoint}
        onLongPress={onSelect}
      />
      {point && (
        <ActionButton
          label="Move here"
          icon="location"
          onPress={() => onSelect(point)}
        />
      )}
    </>
  );
}
