// An entry's photos: a grid of the uploaded ones, whose first is the cover, and a row for each upload.

import { randomUUID } from "expo-crypto";
import { useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits.js";
import { useFormField } from "../../hooks/useFormField.js";
import { pickPhotos } from "../../services/photoPicker";
import { showSnackbar } from "../../stores/snackbarStore.js";
import { spacing } from "../../theme/tokens.js";
import { formatCount } from "../../utils/text.js";
import ActionButton from "../common/ActionButton.js";
import FieldError from "../common/FieldError.js";
import FieldFrame from "./FieldFrame.js";
import FormSection from "./FormSection.js";
import PhotoTile from "./PhotoTile.js";
import PhotoUploadRow from "./PhotoUploadRow.js";

export default function PhotosField() {
  const {
    label,
    value: photos,
    error,
    onChange,
    viewRef,
  } = useFormField("photos");
  const { getValues } = useFormContext();
  const uploadedPhotos = photos.filter((photo) => photo.url);
  const pendingPhotos = photos.filter((photo) => !photo.url);
  const remainingCount = MAX_PHOTOS_PER_ENTRY - photos.length;

  // Picking and uploading finish after later renders, so updates start from the latest value.
  const updatePhotos = (update) => onChange(update(getValues("photos")));
  const omitPhoto = (key) => photos.filter((photo) => photo.key !== key);

  function handleUploaded(key, url) {
    updatePhotos((latestPhotos) =>
      latestPhotos.map((photo) => (photo.key === key ? { key, url } : photo)),
    );
  }

  function handlePicked(assets) {
    const newPhotos = assets
      .slice(0, remainingCount)
      .map((asset) => ({ key: randomUUID(), asset }));
    updatePhotos((latestPhotos) => [...latestPhotos, ...newPhotos]);
    const skippedCount = assets.length - newPhotos.length;
    if (skippedCount > 0) {
      showSnackbar(
        `${formatCount(skippedCount, "photo")} left out. The limit is ${MAX_PHOTOS_PER_ENTRY}.`,
      );
    }
  }

  async function handleAdd() {
    try {
      handlePicked(await pickPhotos(remainingCount));
    } catch (pickerError) {
      showSnackbar(pickerError.message);
    }
  }

  return (
    <FormSection
      title={label}
      hint={`${photos.length} of ${MAX_PHOTOS_PER_ENTRY}. Visitors see the cover first.`}
    >
      {uploadedPhotos.length > 0 && (
        <View style={styles.grid}>
          {uploadedPhotos.map((photo, index) => (
            <PhotoTile
              key={photo.key}
              url={photo.url}
              photoNumber={index + 1}
              isCover={photo === photos[0]}
              onMakeCover={() => onChange([photo, ...omitPhoto(photo.key)])}
              onRemove={() => onChange(omitPhoto(photo.key))}
            />
          ))}
        </View>
      )}
      <FieldFrame ref={viewRef}>
        <FieldError message={error} />
        {pendingPhotos.map(({ key, asset }) => (
          <PhotoUploadRow
            key={key}
            asset={asset}
            onUploaded={(url) => handleUploaded(key, url)}
            onRemove={() => onChange(omitPhoto(key))}
          />
        ))}
        {remainingCount > 0 && (
          <ActionButton
            label="Add photos"
            icon="images-outline"
            variant="secondary"
            onPress={handleAdd}
          />
        )}
      </FieldFrame>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
});
