// The screen for editing one entry: loads its current version, then shows the form.

import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { EDITOR_KINDS } from "../../constants/editor.js";
import { useSession } from "../../hooks/useSession.js";
import { fetchEntry } from "../../services/editorApi.js";
import FailureView from "../common/FailureView.js";
import Screen from "../common/Screen.js";
import StatusView from "../common/StatusView.js";
import EditorGuard from "./EditorGuard.js";
import EntryForm from "./EntryForm.js";

/** `definition` is shaped like those in FORM_DEFINITIONS, and `children` are its fields. Without `id` the entry is new. */
export default function EntryEditor({ definition, id, children }) {
  const navigation = useNavigation();
  const { kind } = definition;
  const { noun } = EDITOR_KINDS[kind];
  const title = `${id ? "Edit" : "New"} ${noun}`;
  const { data, error, isSuccess, refetch } = useQuery({
    queryKey: ["editorEntry", kind, id],
    queryFn: ({ signal }) => (id ? fetchEntry(kind, id, signal) : null),
    enabled: useSession().isEditor,
    staleTime: Infinity,
    gcTime: 0,
  });

  function renderStatus() {
    if (error?.status === 404) {
      return (
        <StatusView
          icon="trash-outline"
          title={`This ${noun} no longer exists`}
          message="Another editor may have deleted it."
          action={{
            label: "See all content",
            onPress: () => navigation.popTo("EditorContent"),
          }}
        />
      );
    }
    return error ? (
      <FailureView error={error} onRetry={refetch} />
    ) : (
      <StatusView isLoading message={`Opening the ${noun}…`} />
    );
  }

  if (!isSuccess) {
    return (
      <EditorGuard title={title}>
        <Screen title={title}>{renderStatus()}</Screen>
      </EditorGuard>
    );
  }
  // The form is outside the guard, so that it keeps its values if the account changes.
  return (
    <Screen title={title}>
      <EntryForm key={id ?? kind} definition={definition} initialEntry={data}>
        {children}
      </EntryForm>
    </Screen>
  );
}
