// Hands links and shared text to other apps, and reports in a snackbar when that fails.

import { openURL } from "expo-linking";
import { Linking, Platform } from "react-native";

import { appSettings } from "../services/appSettings.js";
import { shareText } from "../services/shareService";
import { getShareText } from "../utils/shareText.js";
import { showSnackbar } from "./snackbarStore.js";

export async function openLink(url) {
  try {
    // In a browser, expo-linking replaces the page; React Native's Linking opens a new tab.
    await (Platform.OS === "web" ? Linking.openURL(url) : openURL(url));
  } catch {
    showSnackbar("No app on this device can open that.");
  }
}

export async function shareListing(listing) {
  try {
    const { isCopied } = await shareText(
      listing.name,
      getShareText(listing, appSettings.webUrl),
    );
    if (isCopied) {
      showSnackbar("Copied, ready to paste.");
    }
  } catch {
    showSnackbar("Sharing didn't work on this device.");
  }
}
