// Sets a virtual origin by search or on a map, or returns to the device's location.

import { useState } from "react";
import { StyleSheet } from "react-native";

import Screen from "../../components/common/Screen.js";
import ScrollBody from "../../components/common/ScrollBody.js";
import SearchField from "../../components/common/SearchField.js";
import OriginChoices from "../../components/origin/OriginChoices.js";
import PlaceResults from "../../components/origin/PlaceResults.js";
import {
  returnToDeviceOrigin,
  setVirtualOrigin,
} from "../../stores/originStore.js";
import { spacing } from "../../theme/tokens.js";

export default function MoveToScreen({ navigation }) {
  const [text, setText] = useState("");

  function handleSelect(place) {
    setVirtualOrigin(place);
    navigation.goBack();
  }

  function handleReturn() {
    returnToDeviceOrigin();
    navigation.goBack();
  }

  return (
    <Screen title="Move to">
      <SearchField
        label="Search for a place or address"
        value={text}
        style={styles.search}
        onChangeText={setText}
      />
      {text.trim() === "" ? (
        <OriginChoices onSelect={handleSelect} onReturn={handleReturn} />
      ) : (
        <ScrollBody>
          <PlaceResults text={text} onSelect={handleSelect} />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
