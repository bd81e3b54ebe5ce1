// The pin picker, bound to the form values `lat` and `lng`: place lookup, a map, and typed coordinates.

import { useState } from "react";
import { useWatch } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";

import { CITY_CENTER, CITY_NAME } from "../../constants/city.js";
import { STREET_ZOOM } from "../../constants/mapLayers.js";
import { useSetFormValues } from "../../hooks/useFormField.js";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens.js";
import {
  formatPin,
  isExactPlace,
  parsePin,
} from "../../utils/editor/typedPin.js";
import { isInsideCity } from "../../utils/geo.js";
import Banner from "../common/Banner.js";
import TextButton from "../common/TextButton.js";
import PinMap from "../map/PinMap.js";
import FieldFrame from "./FieldFrame.js";
import FieldRow from "./FieldRow.js";
import FormTextField from "./FormTextField.js";
import Hint from "./Hint.js";
import PlaceLookup from "./PlaceLookup.js";

const MAP_HEIGHT = 240;
const PIN_ZOOM = 16.5;
// On iOS, in the app or a browser, the numeric keypad has no minus sign.
const COORDINATE_KEYBOARD = Platform.select({
  ios: "numbers-and-punctuation",
  android: "numeric",
});

/** `category` colors the pin. `canImport` adds "Import from open map data" to the lookup. */
export default function PinField({ category, canImport = false }) {
  const setFormValues = useSetFormValues();
  const [lat, lng] = useWatch({ name: ["lat", "lng"] });
  const pin = parsePin({ lat, lng });
  const [camera, setCamera] = useState({
    center: CITY_CENTER,
    zoom: STREET_ZOOM,
  });
  // The camera follows the pin, except when the pin was placed by a tap on the map.
  const [lastPin, setLastPin] = useState(null);
  if (pin && (pin.lat !== lastPin?.lat || pin.lng !== lastPin?.lng)) {
    setLastPin(pin);
    setCamera({ center: pin, zoom: PIN_ZOOM });
  }

  function handleMapPick(point) {
    const values = formatPin(point);
    setLastPin(parsePin(values));
    setFormValues(values);
  }

  function handlePlaceSelect(place) {
    const isExact = isExactPlace(place);
    setCamera({ center: place, zoom: isExact ? PIN_ZOOM : STREET_ZOOM });
    if (isExact) {
      setFormValues(formatPin(place));
    }
  }

  return (
    <FieldFrame>
      <PlaceLookup canImport={canImport} onSelect={handlePlaceSelect} />
      <View>
        <PinMap
          label="Map for placing the pin"
          pin={pin && { ...pin, category }}
          height={MAP_HEIGHT}
          onPick={handleMapPick}
          {...camera}
        />
        <View style={styles.caption}>
          <Hint style={styles.hint}>
            Tap the map to {pin ? "move" : "place"} the pin.
          </Hint>
          {pin && (
            <TextButton
              label="Remove pin"
              onPress={() => setFormValues({ lat: "", lng: "" })}
            />
          )}
        </View>
      </View>
      <FieldRow>
        <FormTextField name="lat" keyboardType={COORDINATE_KEYBOARD} />
        <FormTextField name="lng" keyboardType={COORDINATE_KEYBOARD} />
      </FieldRow>
      {pin && !isInsideCity(pin) && (
        <Banner
          icon="warning"
          message={`This pin is outside ${CITY_NAME}. You can still publish it.`}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  caption: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  hint: { flex: 1 },
});
