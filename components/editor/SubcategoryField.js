// The subcategory of a listing or event, with suggestions from those in use.

import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";

import { STARTER_SUBCATEGORIES } from "../../constants/editor.js";
import { useSetFormValues } from "../../hooks/useFormField.js";
import { getListQueryOptions } from "../../stores/editorEntries.js";
import {
  filterSuggestions,
  rankByFrequency,
} from "../../utils/editor/suggestions.js";
import FormTextField from "./FormTextField.js";
import Suggestions from "./Suggestions.js";

/** `category` narrows the suggestions for a listing. Events have none. */
export default function SubcategoryField({ kind, category }) {
  const text = useWatch({ name: "subcategory" });
  const setFormValues = useSetFormValues();
  const { data: entries } = useQuery(getListQueryOptions(kind));
  const candidates = useMemo(() => {
    const usedValues = (entries ?? [])
      .filter((entry) => entry.category === category)
      .map((entry) => entry.subcategory);
    const starterValues = STARTER_SUBCATEGORIES[category ?? kind] ?? [];
    return rankByFrequency([...usedValues, ...starterValues]);
  }, [entries, kind, category]);

  return (
    <FormTextField name="subcategory" autoCapitalize="none">
      <Suggestions
        values={filterSuggestions(candidates, text, [text.trim()])}
        onSelect={(subcategory) => setFormValues({ subcategory })}
      />
    </FormTextField>
  );
}
