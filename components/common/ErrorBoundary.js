// Replaces a subtree that threw while rendering with a message and a way on.

import { Component } from "react";
import { StyleSheet, View } from "react-native";

import { palette } from "../../theme/palette.js";
import StatusView from "./StatusView.js";
import TextButton from "./TextButton.js";

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { children, onBack } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <View style={styles.page}>
        <StatusView
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your bookmarks and settings are safe."
          action={{
            label: "Try again",
            onPress: () => this.setState({ hasError: false }),
          }}
        >
          {onBack && <TextButton label="Go back" onPress={() => onBack()} />}
        </StatusView>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
});
