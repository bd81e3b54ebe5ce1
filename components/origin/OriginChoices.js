// The origins that need no typing: the device, the city center, or a point tapped on a map.

import { useState } from "react";
import { StyleSheet } from "react-native";

import { CITY_CENTER, CITY_NAME } from "../../constants/city.js";
import { useOrigin } from "../../hooks/useOrigin.js";
import { palette } from "../../theme/palette.js";
import { spacing } from "../../theme/tokens.js";
import { isInsideCity } from "../../utils/geo.js";
import { CITY_CENTER_PLACE, getOriginName } from "../../utils/origin.js";
import ActionButton from "../common/ActionButton.js";
import ListRow from "../common/ListRow.js";
import RowGroup from "../common/RowGroup.js";
import ScrollBody from "../common/ScrollBody.js";
import Typography from "../common/Typography.js";
import PinMap from "../map/PinMap.js";
import OriginBanner from "./OriginBanner.js";

const PICKER_ZOOM = 13;

export default function OriginChoices({ onSelect, onReturn }) {
  const origin = useOrigin();
  const [mapCenter] = useState(isInsideCity(origin) ? origin : CITY_CENTER);
  const [point, setPoint] = useState(null);
  return (
    <>
      <ScrollBody>
        <OriginBanner />
        <RowGroup>
          {origin.mode === "virtual" && (
            <ListRow
              icon="navigate-outline"
              title="Return to my location"
              onPress={onReturn}
            />
          )}
          <ListRow
            icon="business-outline"
            title={`${CITY_NAME} city center`}
            onPress={() => onSelect(CITY_CENTER_PLACE)}
          />
        </RowGroup>
        <Typography color={palette.muted}>
          {origin.notice ? "" : `Distances are from ${getOriginName(origin)}. `}
          Tap the map to see what is near another spot.
        </Typography>
        <PinMap
          label="Map for choosing a spot"
          pin={point}
          origin={origin}
          center={mapCenter}
          zoom={PICKER_ZOOM}
          height={320}
          onPick={setPoint}
          onLongPress={onSelect}
        />
      </ScrollBody>
      {point && (
        <ActionButton
          label="Move here"
          icon="location"
          style={styles.confirm}
          onPress={() => onSelect(point)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  confirm: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
