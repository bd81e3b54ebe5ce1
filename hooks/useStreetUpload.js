// Picks and uploads one street photo. Leaving the screen cancels the upload.

import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { MAX_STREET_PHOTO_BYTES } from "../constants/limits.js";
import { pickPhotos } from "../services/photoPicker";
import { uploadPhoto } from "../services/photoUpload.js";
import { applyWrite } from "../stores/editorEntries.js";
import { showSnackbar } from "../stores/snackbarStore.js";

/** `needsPin` is true once the server has found no position in the picked photo. */
export function useStreetUpload(onUploaded) {
  const [asset, setAsset] = useState(null);
  const [needsPin, setNeedsPin] = useState(false);
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    async mutationFn({ pickedAsset, fields }) {
      setProgress(0);
      controllerRef.current = new AbortController();
      const image = await uploadPhoto("/street-images", pickedAsset, {
        maxBytes: MAX_STREET_PHOTO_BYTES,
        fields,
        onProgress: setProgress,
        signal: controllerRef.current.signal,
      });
      await applyWrite("street-images", { savedEntries: [image] });
      if (image.status !== "draft" || image.updatedAt !== image.createdAt) {
        showSnackbar("This photo was uploaded before.");
      }
      return image;
    },
    onError: ({ fields }) => setNeedsPin(needsPin || Boolean(fields?.lat)),
  });
  const startUpload = (pickedAsset, fields) =>
    mutate({ pickedAsset, fields }, { onSuccess: onUploaded });

  async function pickAndUpload() {
    try {
      const [pickedAsset] = await pickPhotos(1);
      if (pickedAsset) {
        setAsset(pickedAsset);
        setNeedsPin(false);
        startUpload(pickedAsset);
      }
    } catch (pickerError) {
      showSnackbar(pickerError.message);
    }
  }

  return {
    asset,
    needsPin,
    progress,
    isUploading: isPending,
    error,
    pickAndUpload,
    retryUpload: (fields) => startUpload(asset, fields),
  };
}
