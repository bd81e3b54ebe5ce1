// The first step of a new street image: choose a photo, and place it if it records no position.

import { FormProvider } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import {
  BYTES_PER_MB,
  MAX_STREET_PHOTO_BYTES,
} from "../../../constants/limits.js";
import { EntryFormContext } from "../../../context/EntryFormContext.js";
import { useConfirmation } from "../../../hooks/useConfirmation.js";
import { useEntryForm } from "../../../hooks/useEntryForm.js";
import { useFormScroll } from "../../../hooks/useFormScroll.js";
import { useStreetUpload } from "../../../hooks/useStreetUpload.js";
import { useUnsavedChangesGuard } from "../../../hooks/useUnsavedChangesGuard.js";
import { radii, spacing } from "../../../theme/tokens.js";
import { PIN_FIELDS } from "../../../utils/editor/formDefinitions.js";
import { STREET_IMAGE_SCHEMA } from "../../../utils/streetImageSchema.js";
import Banner from "../../common/Banner.js";
import ConfirmSheet from "../../common/ConfirmSheet.js";
import Photo from "../../common/Photo.js";
import ScrollBody from "../../common/ScrollBody.js";
import StatusView from "../../common/StatusView.js";
import ActionBar from "../../editor/ActionBar.js";
import FormSection from "../../editor/FormSection.js";
import PinField from "../../editor/PinField.js";
import UploadProgress from "../../editor/UploadProgress.js";

const FILE_ERROR_STATUSES = [413, 415, 422];
const PIN_DEFINITION = {
  schema: STREET_IMAGE_SCHEMA.pick({ lat: true, lng: true }),
  fields: PIN_FIELDS,
};

export default function StreetUploadForm({ onUploaded }) {
  const upload = useStreetUpload(onUploaded);
  const { asset, needsPin, isUploading, error } = upload;
  const { form, submitForm } = useEntryForm(PIN_DEFINITION, null);
  const { scrollViewRef, contentRef, scrollToView } = useFormScroll();
  const { requestConfirmation, sheetProps } = useConfirmation();
  useUnsavedChangesGuard(
    isUploading || form.formState.isDirty,
    requestConfirmation,
  );

  if (!asset) {
    return (
      <ScrollBody>
        <StatusView
          icon="camera-outline"
          title="Add a picture of a street"
          message={`A 360° panorama or an ordinary photo, up to ${MAX_STREET_PHOTO_BYTES / BYTES_PER_MB} MB. It starts as a draft.`}
          action={{
            label: "Choose a photo",
            icon: "images-outline",
            onPress: upload.pickAndUpload,
          }}
        />
        <Banner
          icon="eye-off"
          message="Blur faces and license plates first. Paseo shows the picture as it is."
        />
      </ScrollBody>
    );
  }
  return (
    <FormProvider {...form}>
      <ScrollBody ref={scrollViewRef}>
        <View ref={contentRef} style={styles.content}>
          <Photo
            url={asset.uri}
            tone="neutral"
            icon="image-outline"
            style={styles.photo}
          />
          {needsPin && (
            <FormSection
              title="Where was it taken?"
              hint="This photo doesn't say. Put the pin where the camera stood."
            >
              <EntryFormContext
                value={{ definition: PIN_DEFINITION, scrollToView }}
              >
                <PinField isRequired />
              </EntryFormContext>
            </FormSection>
          )}
        </View>
      </ScrollBody>
      {isUploading && (
        <View style={styles.progress}>
          <UploadProgress
            name={asset.fileName ?? "the photo"}
            progress={upload.progress}
          />
        </View>
      )}
      <ActionBar
        failureMessage={
          error?.fields?.lat && !form.formState.isSubmitted
            ? null
            : error?.message
        }
        secondaryProps={{
          label: "Choose another",
          isDisabled: isUploading,
          onPress: upload.pickAndUpload,
        }}
        primaryProps={{
          label: error && !needsPin ? "Try again" : "Upload",
          isBusy: isUploading,
          isDisabled:
            FILE_ERROR_STATUSES.includes(error?.status) && !error.fields,
          onPress: () =>
            needsPin
              ? submitForm("draft", upload.retryUpload)
              : upload.retryUpload(),
        }}
      />
      <ConfirmSheet {...sheetProps} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  photo: { height: 160, borderRadius: radii.card },
  progress: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
