// A modal bottom sheet. Android's back button, Escape and a tap outside close it.

import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "../../theme/palette.js";
import { columnStyle, radii, spacing } from "../../theme/tokens.js";
import IconButton from "./IconButton.js";
import SlideIn from "./SlideIn.js";
import Typography from "./Typography.js";

/** `hasList` gives `children` a fixed-height area for their own CardList instead of a ScrollView. */
export default function Sheet({
  isVisible,
  title,
  footer,
  hasList = false,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);

  // A Modal would otherwise stay on top of the next screen.
  useEffect(
    () =>
      isVisible ? navigation?.addListener("blur", () => onClose()) : undefined,
    [isVisible, navigation, onClose],
  );

  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.backdrop}
          onPress={onClose}
        />
        <SlideIn
          style={[
            styles.sheet,
            hasList && styles.listSheet,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Typography
              variant="heading"
              role="heading"
              aria-level={2}
              style={styles.title}
            >
              {title}
            </Typography>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          {hasList ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </SlideIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: "flex-end" },
  backdrop: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: palette.scrim,
  },
  sheet: {
    ...columnStyle,
    maxHeight: "85%",
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: palette.page,
  },
  listSheet: { height: "70%" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
});
