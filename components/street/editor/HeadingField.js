// Sets a street image's heading: turn the picture until the line is on something known, then name it.

import { useContext, useRef } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { EntryFormContext } from "../../../context/EntryFormContext.js";
import { useSetFormValues } from "../../../hooks/useFormField.js";
import { useListings } from "../../../hooks/useGuide.js";
import { sortByDistance } from "../../../utils/ar/places.js";
import { parsePin } from "../../../utils/editor/typedPin.js";
import { roundHeading } from "../../../utils/streetCamera.js";
import { STREET_IMAGE_SCHEMA } from "../../../utils/streetImageSchema.js";
import {
  describeStreetImage,
  getDirectionName,
  getProjectionWarning,
} from "../../../utils/streetImageText.js";
import { listMarkedPlaces } from "../../../utils/streetWalk.js";
import { capitalizeFirst } from "../../../utils/text.js";
import Banner from "../../common/Banner.js";
import Pill from "../../common/Pill.js";
import FieldFrame from "../../editor/FieldFrame.js";
import FormSection from "../../editor/FormSection.js";
import FormTextField from "../../editor/FormTextField.js";
import PillGroup from "../../editor/PillGroup.js";
import HeadingPreview from "./HeadingPreview.js";

const CARDINAL_REFERENCES = [0, 90, 180, 270].map((bearing) => ({
  id: bearing,
  name: capitalizeFirst(getDirectionName(bearing)),
  bearing,
}));
const MAX_LISTING_REFERENCE_COUNT = 5;

export default function HeadingField() {
  const { entry } = useContext(EntryFormContext);
  const setFormValues = useSetFormValues();
  const listings = useListings();
  const [headingText, lat, lng] = useWatch({ name: ["heading", "lat", "lng"] });
  // The angle from the center of the picture to the line.
  const lineOffsetRef = useRef(0);

  const heading =
    STREET_IMAGE_SCHEMA.shape.heading.safeParse(headingText).data ?? null;
  const image = { ...entry, ...parsePin({ lat, lng }), heading: heading ?? 0 };
  const places = sortByDistance(listMarkedPlaces(image, listings))
    .filter(({ isHere }) => !isHere)
    .slice(0, MAX_LISTING_REFERENCE_COUNT);
  const listingReferences = places.map(({ listing, bearing }) => ({
    ...listing,
    bearing,
  }));
  const projectionWarning = getProjectionWarning(entry);

  return (
    <FormSection
      title={describeStreetImage(entry)}
      hint="Markers should stand on their places. If they don't, turn the picture until the line is on one of the choices below, then tap that choice."
    >
      {projectionWarning && (
        <Banner icon="warning" message={projectionWarning} />
      )}
      <HeadingPreview
        image={image}
        places={heading === null ? [] : places}
        onViewConeChange={(cone) => {
          lineOffsetRef.current = cone.offsetDegrees;
        }}
      />
      <FieldFrame label="The line points to">
        <PillGroup>
          {[...listingReferences, ...CARDINAL_REFERENCES].map(
            ({ id, name, bearing }) => (
              <Pill
                key={id}
                label={name}
                aria-label={`The line points to ${name}`}
                style={styles.reference}
                onPress={() =>
                  setFormValues({
                    heading: String(
                      roundHeading(bearing - lineOffsetRef.current),
                    ),
                  })
                }
              />
            ),
          )}
        </PillGroup>
      </FieldFrame>
      <FormTextField
        name="heading"
        inputMode="decimal"
        hint="Where the middle of the picture faces, in degrees: 0 is north, 90 is east."
      />
      {heading === null && (
        <Banner message="Without a direction, visitors get no markers or arrows on this picture." />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  reference: { maxWidth: "100%" },
});
