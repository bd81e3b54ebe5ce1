// Every entry of the guide, for editors.

import { useCallback } from "react";

import ContentBrowser from "../../components/editor/ContentBrowser.js";
import EditorGuard from "../../components/editor/EditorGuard.js";

const TITLE = "Content";

export default function EditorContentScreen({ navigation }) {
  const handleOpen = useCallback(
    ({ kind, entry }) => {
      const params = entry && { id: entry.id };
      if (kind === "street-images") {
        navigation.navigate("EditorStreetImage", params);
      } else {
        navigation.navigate("EditorForm", { kind, ...params });
      }
    },
    [navigation],
  );

  return (
    <EditorGuard title={TITLE}>
      <ContentBrowser title={TITLE} onOpen={handleOpen} />
    </EditorGuard>
  );
}
