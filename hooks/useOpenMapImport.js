// Imports a place from open map data into the listing form. Nothing is overwritten before `applyPlan`.

import { useContext, useState } from "react";
import { useFormContext } from "react-hook-form";
import { Keyboard } from "react-native";

import { EntryFormContext } from "../context/EntryFormContext.js";
import { fetchOpenMapPlace } from "../services/editorApi.js";
import {
  describeImport,
  describeOverwrites,
  planImport,
} from "../utils/editor/importPlan.js";
import { useSetFormValues } from "./useFormField.js";

/** The source is the looked-up `place` or `typedOsmRef`; both may be null. */
export function useOpenMapImport(place, typedOsmRef) {
  const { definition, entry } = useContext(EntryFormContext);
  const { getValues } = useFormContext();
  const setFormValues = useSetFormValues();
  // One of `{ isPending }`, `{ errorMessage }`, `{ plan, question }` and `{ summary, warnings }`.
  const [state, setState] = useState({});
  const source = place ?? typedOsmRef;
  const showState = (newState) => setState({ ...newState, source });

  function applyPlan(plan, { shouldOverwrite }) {
    const { osmRef, additions, replacements, removals, warnings } = plan;
    const values = { ...(shouldOverwrite && replacements), ...additions };
    setFormValues({ ...(shouldOverwrite && removals), ...values, osmRef });
    showState({ summary: describeImport(definition, values), warnings });
  }

  async function startImport() {
    const osmRef = place?.osmRef ?? typedOsmRef;
    if (!osmRef) {
      showState({
        errorMessage: place
          ? "That result has no open map data. Paste its openstreetmap.org link above instead."
          : "First find the place above, or paste its openstreetmap.org link there.",
      });
      return;
    }
    Keyboard.dismiss();
    showState({ isPending: true });
    try {
      const importedPlace = await fetchOpenMapPlace(osmRef, entry?.id);
      // Choosing a looked-up place set the pin, and the editor may have corrected it since.
      const keepsPin = place !== null && getValues("lat") !== "";
      const plan = planImport(definition, getValues(), importedPlace, {
        keepsPin,
      });
      const question = describeOverwrites(definition, plan);
      if (question) {
        showState({ plan, question });
      } else {
        applyPlan(plan, { shouldOverwrite: false });
      }
    } catch (error) {
      showState({ errorMessage: error.message });
    }
  }

  return {
    // A result or error describes one source.
    state: state.source === source ? state : {},
    startImport,
    applyPlan,
    cancelImport: () => showState({}),
  };
}
