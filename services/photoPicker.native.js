// Picks photos from the phone's library.

import { launchImageLibraryAsync } from "expo-image-picker";

/** Returns the picked `{ uri, fileName, fileSize, mimeType }` assets, or none if canceled. */
export async function pickPhotos(selectionLimit) {
  // The system pickers need no permission. Quality 1 copies the file without re-encoding it.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    quality: 1,
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
  }).catch((cause) => {
    throw new Error(
      "Nothing was added. Choose only JPEG, PNG, WebP or HEIC photos.",
      { cause },
    );
  });
  return assets ?? [];
}
