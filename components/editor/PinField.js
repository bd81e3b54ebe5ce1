// The pin picker, bound to the form values `lat` and `lng`: place lookup, a map, and typed coordinates.

import { useState } from "react";
import { useWatch } from "react-hook-form";
import { Platform } from "react-native";

import { CITY_CENTER, CITY_NAME } from "../../constants/city.js";
import { STREET_ZOOM } from "../../constants/mapLayers.js";
import { useSetFormValues } from "../../hooks/useFormField.js";
import {
  formatPin,
  isExactPlace,
  parsePin,
  splitPastedPin,
} from "../../utils/editor/typedPin.js";
import { isInsideCity } from "../../utils/geo.js";
import Banner from "../common/Banner.js";
import FieldFrame from "./FieldFrame.js";
import FieldRow from "./FieldRow.js";
import FormTextField from "./FormTextField.js";
import PinMapPicker from "./PinMapPicker.js";
import PlaceLookup from "./PlaceLookup.js";

const PIN_ZOOM = 16.5;
// On iOS, in the app or a browser, the numeric keypad has no minus sign.
const COORDINATE_KEYBOARD = Platform.select({
  ios: "numbers-and-punctuation",
  android: "numeric",
});

/**
 * `category` colors the pin. `canImport` adds "Import from open map data" to the lookup.
 * `isRequired` hides "Remove pin". `onPlaceSelect(place)` is optional.
 */
export default function PinField({
  category,
  canImport = false,
  isRequired = false,
  onPlaceSelect,
}) {
  const setFormValues = useSetFormValues();
  const [lat, lng] = useWatch({ name: ["lat", "lng"] });
  const pin = parsePin({ lat, lng });
  const [isMapActive, setIsMapActive] = useState(false);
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
    setIsMapActive(!isExact);
    onPlaceSelect?.(place);
  }

  const getCoordinateProps = (name, previousText) => ({
    name,
    keyboardType: COORDINATE_KEYBOARD,
    onChangeText: (text) =>
      setFormValues(splitPastedPin(text, previousText) ?? { [name]: text }),
  });

  return (
    <FieldFrame>
      <PlaceLookup canImport={canImport} onSelect={handlePlaceSelect} />
      <PinMapPicker
        pin={pin && { ...pin, category }}
        isActive={isMapActive}
        onActiveChange={setIsMapActive}
        onPick={handleMapPick}
        canRemove={!isRequired}
        onRemove={() => setFormValues({ lat: "", lng: "" })}
        {...camera}
      />
      <FieldRow>
        <FormTextField {...getCoordinateProps("lat", lat)} />
        <FormTextField {...getCoordinateProps("lng", lng)} />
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
