// The fields of an event.

import { useFormContext } from "react-hook-form";

import { CITY_NAME } from "../../constants/city.js";
import { useSetFormValues } from "../../hooks/useFormField.js";
import FormSection from "./FormSection.js";
import FormTextField from "./FormTextField.js";
import InstantField from "./InstantField.js";
import PhotosField from "./PhotosField.js";
import PinField from "./PinField.js";
import SubcategoryField from "./SubcategoryField.js";
import VenueField from "./VenueField.js";

export default function EventFields() {
  const { getValues } = useFormContext();
  const setFormValues = useSetFormValues();

  // The end date follows the start date until it is set to another day.
  function handleStartDateChange(date, previousDate) {
    const endsAt = getValues("endsAt");
    if (endsAt.date === null || endsAt.date === previousDate) {
      setFormValues({ endsAt: { ...endsAt, date } });
    }
  }

  return (
    <>
      <FormSection>
        <FormTextField name="title" />
        <SubcategoryField kind="events" />
        <FormTextField name="description" multiline />
        <FormTextField
          name="priceText"
          hint="Optional, like “Free” or “$15”."
        />
      </FormSection>
      <FormSection
        title="When"
        hint={`In ${CITY_NAME} time. An event that runs past midnight ends on the next date.`}
      >
        <InstantField name="startsAt" onDateChange={handleStartDateChange} />
        <InstantField name="endsAt" />
      </FormSection>
      <FormSection
        title="Where"
        hint="Choose a venue from the guide, or just place the pin."
      >
        <VenueField />
        <PinField />
      </FormSection>
      <PhotosField />
    </>
  );
}
