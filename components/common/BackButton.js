// Returns to the previous screen.

import { useNavigation } from "@react-navigation/native";

import IconButton from "./IconButton.js";

export default function BackButton(buttonProps) {
  const navigation = useNavigation();
  return (
    <IconButton
      label="Back"
      icon="chevron-back"
      onPress={() => navigation.goBack()}
      {...buttonProps}
    />
  );
}
