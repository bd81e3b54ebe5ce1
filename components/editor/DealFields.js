// The fields of a deal.

import { CITY_NAME } from "../../constants/city.js";
import FieldRow from "./FieldRow.js";
import FormDateField from "./FormDateField.js";
import FormSection from "./FormSection.js";
import FormTextField from "./FormTextField.js";
import ListingPicker from "./ListingPicker.js";

export default function DealFields() {
  return (
    <>
      <FormSection>
        <FormTextField
          name="title"
          hint="The offer in a few words, like “Second coffee on us”."
        />
        <ListingPicker
          name="listingId"
          recentCount={3}
          hiddenMessage="This listing isn't published, so visitors can't see its deals."
        />
        <FormTextField name="terms" multiline />
      </FormSection>
      <FormSection
        title="When"
        hint={`Both days are included, in ${CITY_NAME} time.`}
      >
        <FieldRow>
          <FormDateField name="validFrom" />
          <FormDateField name="validTo" />
        </FieldRow>
      </FormSection>
      <FormSection
        title="Redeeming"
        hint="Visitors show the code at the counter."
      >
        <FieldRow>
          <FormTextField
            name="code"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField name="maxPerDevice" inputMode="numeric" />
        </FieldRow>
      </FormSection>
    </>
  );
}
