// Uploads a street image, then edits its direction, pin and credit.

import Screen from "../../components/common/Screen.js";
import EditorGuard from "../../components/editor/EditorGuard.js";
import EntryEditor from "../../components/editor/EntryEditor.js";
import FormSection from "../../components/editor/FormSection.js";
import FormTextField from "../../components/editor/FormTextField.js";
import PinField from "../../components/editor/PinField.js";
import HeadingField from "../../components/street/editor/HeadingField.js";
import StreetUploadForm from "../../components/street/editor/StreetUploadForm.js";
import { TEXT_CODEC } from "../../utils/editor/fieldCodecs.js";
import { PIN_FIELDS } from "../../utils/editor/formDefinitions.js";
import { STREET_IMAGE_SCHEMA } from "../../utils/streetImageSchema.js";

const UPLOAD_TITLE = "New street image";
const FORM_DEFINITION = {
  kind: "street-images",
  schema: STREET_IMAGE_SCHEMA,
  fields: {
    heading: { label: "Direction", codec: TEXT_CODEC },
    ...PIN_FIELDS,
    credit: { label: "Credit", codec: TEXT_CODEC },
  },
};

export default function EditorStreetImageScreen({ navigation, route }) {
  const id = route.params?.id;
  if (!id) {
    return (
      <EditorGuard title={UPLOAD_TITLE}>
        <Screen title={UPLOAD_TITLE}>
          <StreetUploadForm
            onUploaded={(image) => navigation.setParams({ id: image.id })}
          />
        </Screen>
      </EditorGuard>
    );
  }
  return (
    <EntryEditor definition={FORM_DEFINITION} id={id}>
      <HeadingField />
      <FormSection
        title="Where it was taken"
        hint="Put the pin where the camera stood."
      >
        <PinField isRequired />
      </FormSection>
      <FormSection title="Who took it">
        <FormTextField
          name="credit"
          hint="Visitors see this under the picture, with its date."
        />
      </FormSection>
    </EntryEditor>
  );
}
