// The fields of a listing.

import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { CATEGORIES, CATEGORY_KEYS } from "../../constants/categories.js";
import { CITY_NAME } from "../../constants/city.js";
import { PRICE_LEVELS } from "../../constants/content.js";
import { useSetFormValues } from "../../hooks/useFormField.js";
import { tones } from "../../theme/palette.js";
import { formatPriceLevel } from "../../utils/units.js";
import AmenitiesField from "./AmenitiesField.js";
import ChoiceField from "./ChoiceField.js";
import FormSection from "./FormSection.js";
import FormTextField from "./FormTextField.js";
import HoursField from "./HoursField.js";
import ListingNameField from "./ListingNameField.js";
import PhotosField from "./PhotosField.js";
import PinField from "./PinField.js";
import SubcategoryField from "./SubcategoryField.js";

const CATEGORY_OPTIONS = CATEGORY_KEYS.map((category) => ({
  value: category,
  label: CATEGORIES[category].label,
  icon: CATEGORIES[category].icon,
  iconColor: tones[category].color,
}));
const PRICE_OPTIONS = [
  { value: null, label: "Not set" },
  ...PRICE_LEVELS.map((value) => ({ value, label: formatPriceLevel(value) })),
];

export default function ListingFields() {
  const category = useWatch({ name: "category" });
  const { getValues } = useFormContext();
  const setFormValues = useSetFormValues();
  const [lookedUpAddress, setLookedUpAddress] = useState("");

  // A looked-up address fills the field, but never replaces typed text.
  function handlePlaceSelect({ kind, label }) {
    if (
      kind === "address" &&
      ["", lookedUpAddress].includes(getValues("address"))
    ) {
      setLookedUpAddress(label);
      setFormValues({ address: label });
    }
  }

  return (
    <>
      <FormSection>
        <ListingNameField />
        <ChoiceField name="category" options={CATEGORY_OPTIONS} />
        <SubcategoryField kind="listings" category={category} />
      </FormSection>
      <FormSection
        title="Location"
        hint="Find the place, or paste its openstreetmap.org link, and an import fills in what it can."
      >
        <PinField
          category={category}
          canImport
          onPlaceSelect={handlePlaceSelect}
        />
        <FormTextField name="address" autoCapitalize="words" />
      </FormSection>
      <PhotosField />
      <FormSection title="About">
        <FormTextField name="description" multiline />
        <ChoiceField name="priceLevel" options={PRICE_OPTIONS} />
        <AmenitiesField />
      </FormSection>
      <FormSection title="Contact">
        <FormTextField name="phone" inputMode="tel" />
        <FormTextField
          name="website"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormSection>
      <FormSection
        title="Hours"
        hint={`In ${CITY_NAME} time, like 9am or 17:30.`}
      >
        <HoursField />
        <FormTextField
          name="hoursNote"
          hint="For what a week can't say, like “Closed on holidays”."
        />
      </FormSection>
    </>
  );
}
