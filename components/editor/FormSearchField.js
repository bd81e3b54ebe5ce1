// A SearchField inside a form. It scrolls to the top as typing starts, so its results clear the keyboard.

import { useContext, useRef } from "react";
import { View } from "react-native";

import { EntryFormContext } from "../../context/EntryFormContext.js";
import SearchField from "../common/SearchField.js";

export default function FormSearchField({ label, value, onChangeText }) {
  const { scrollToView } = useContext(EntryFormContext);
  const viewRef = useRef(null);

  function handleChangeText(text) {
    if (value === "") {
      scrollToView(viewRef.current);
    }
    onChangeText(text);
  }

  return (
    <View ref={viewRef}>
      <SearchField
        label={label}
        value={value}
        onChangeText={handleChangeText}
      />
    </View>
  );
}
