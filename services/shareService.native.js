// Opens the system share sheet.

import { Share } from "react-native";

export async function shareText(title, message) {
  await Share.share({ title, message });
  return { isCopied: false };
}
