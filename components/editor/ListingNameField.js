// A listing's name, with a warning when a newly typed name is already in the guide.

import { useQuery } from "@tanstack/react-query";
import { useContext } from "react";
import { useWatch } from "react-hook-form";

import { EntryFormContext } from "../../context/EntryFormContext.js";
import { getListQueryOptions } from "../../stores/editorEntries.js";
import { findEntryByName } from "../../utils/editor/contentRows.js";
import { foldText, joinDetails } from "../../utils/text.js";
import Banner from "../common/Banner.js";
import FormTextField from "./FormTextField.js";

export default function ListingNameField() {
  const { entry } = useContext(EntryFormContext);
  const name = useWatch({ name: "name" });
  const { data: listings = [] } = useQuery(getListQueryOptions("listings"));
  const isNewName = foldText(name) !== foldText(entry?.name ?? "");
  const duplicate = isNewName && findEntryByName(listings, name);
  return (
    <FormTextField name="name" autoCapitalize="words">
      {duplicate && (
        <Banner
          message={`Another listing has this name: ${joinDetails(duplicate.name, duplicate.address)}`}
        />
      )}
    </FormTextField>
  );
}
