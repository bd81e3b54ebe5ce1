// A listing's amenities as removable tags, with suggestions from those in use.

import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { STARTER_AMENITIES } from "../../constants/editor.js";
import { useFormField } from "../../hooks/useFormField.js";
import { getListQueryOptions } from "../../stores/editorEntries.js";
import {
  filterSuggestions,
  rankByFrequency,
} from "../../utils/editor/suggestions.js";
import { applyTagText } from "../../utils/editor/typedTags.js";
import Pill from "../common/Pill.js";
import TextField from "../common/TextField.js";
import FieldFrame from "./FieldFrame.js";
import PillGroup from "./PillGroup.js";
import Suggestions from "./Suggestions.js";

export default function AmenitiesField() {
  const { label, value, error, onChange, viewRef } = useFormField("amenities");
  const { tags, pendingText } = value;
  const { data: listings } = useQuery(getListQueryOptions("listings"));
  const candidates = useMemo(() => {
    const usedValues = (listings ?? []).flatMap(({ amenities }) => amenities);
    return rankByFrequency([...usedValues, ...STARTER_AMENITIES]);
  }, [listings]);

  const addTag = (text) => onChange(applyTagText(tags, `${text},`));
  const removeTag = (removedTag) =>
    onChange({ tags: tags.filter((tag) => tag !== removedTag), pendingText });

  return (
    <FieldFrame ref={viewRef}>
      <TextField
        label={label}
        placeholder="Separate them with commas"
        value={pendingText}
        error={error}
        onChangeText={(text) => onChange(applyTagText(tags, text))}
        // react-native-web does not support `submitBehavior`.
        blurOnSubmit={pendingText === ""}
        onSubmitEditing={() => addTag(pendingText)}
      />
      <PillGroup>
        {tags.map((tag) => (
          <Pill
            key={tag}
            label={tag}
            aria-label={`Remove ${tag}`}
            icon="close"
            isSelected
            style={styles.tag}
            onPress={() => removeTag(tag)}
          />
        ))}
      </PillGroup>
      <Suggestions
        values={filterSuggestions(candidates, pendingText, tags)}
        onSelect={addTag}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: "100%" },
});
