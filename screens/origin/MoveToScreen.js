// Sets a virtual origin by search, or returns to the device's location.

import { useState } from "react";
import { StyleSheet } from "react-native";

import ActionButton from "../../components/common/ActionButton.js";
import Banner from "../../components/common/Banner.js";
import Screen from "../../components/common/Screen.js";
import ScrollBody from "../../components/common/ScrollBody.js";
import SearchField from "../../components/common/SearchField.js";
import OriginBanner from "../../components/origin/OriginBanner.js";
import OriginPicker from "../../components/origin/OriginPicker.js";
import PlaceResults from "../../components/origin/PlaceResults.js";
import { useOrigin } from "../../hooks/useOrigin.js";
import {
  returnToDeviceOrigin,
  setVirtualOrigin,
} from "../../stores/originStore.js";
import { spacing } from "../../theme/tokens.js";

export default function MoveToScreen({ navigation }) {
  const origin = useOrigin();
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
        autoFocus
        value={text}
        style={styles.search}
        onChangeText={setText}
      />
      <ScrollBody>
        {text.trim() === "" ? (
          <>
            <OriginBanner />
            {origin.mode === "virtual" && origin.isChosen && (
              <Banner
                icon="location"
                message={`Distances are from ${origin.label}.`}
              />
            )}
            {origin.mode === "virtual" && (
              <ActionButton
                label="Return to my location"
                icon="navigate"
                variant="secondary"
                onPress={handleReturn}
              />
            )}
            <OriginPicker origin={origin} onSelect={handleSelect} />
          </>
        ) : (
          <PlaceResults text={text} onSelect={handleSelect} />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
