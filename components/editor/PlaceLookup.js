// Looks up a place or address for the pin picker, and optionally imports it from open map data.

import { useState } from "react";
import { Keyboard } from "react-native";

import { isExactPlace } from "../../utils/editor/typedPin.js";
import { parseOsmRef } from "../../utils/osmRef.js";
import Banner from "../common/Banner.js";
import PlaceResults from "../origin/PlaceResults.js";
import FormSearchField from "./FormSearchField.js";
import OpenMapImport from "./OpenMapImport.js";

export default function PlaceLookup({ canImport, onSelect }) {
  const [text, setText] = useState("");
  const [selectedPlace, setSelectedPlace] = useState(null);
  const typedOsmRef = canImport ? parseOsmRef(text) : null;
  const isSearching = text.trim() !== "" && !selectedPlace && !typedOsmRef;

  function handleChangeText(newText) {
    setText(newText);
    setSelectedPlace(null);
  }

  function handleSelect(place) {
    Keyboard.dismiss();
    setText(place.label);
    setSelectedPlace(place);
    onSelect(place);
  }

  return (
    <>
      <FormSearchField
        label="Find a place or address"
        value={text}
        onChangeText={handleChangeText}
      />
      {isSearching && <PlaceResults text={text} onSelect={handleSelect} />}
      {canImport && (
        <OpenMapImport place={selectedPlace} typedOsmRef={typedOsmRef} />
      )}
      {selectedPlace && !isExactPlace(selectedPlace) && (
        <Banner
          tone="accent"
          message="That location is approximate, so only the map has moved. Tap the exact spot."
        />
      )}
    </>
  );
}
