// The editor's screens. They load on demand, so visitors do not download the form libraries.

import { createLazyScreen } from "../createLazyScreen.js";

function createEditorScreen(exportName) {
  return createLazyScreen(async () => {
    const screens = await import("../../screens/editor/editorScreens.js");
    return { default: screens[exportName] };
  });
}

export const EDITOR_ROUTES = [
  {
    name: "EditorContent",
    path: "editor",
    component: createEditorScreen("EditorContentScreen"),
    options: { title: "Content" },
  },
  {
    name: "EditorStreetImage",
    path: "editor/street-images/:id?",
    component: createEditorScreen("EditorStreetImageScreen"),
    options: { title: "Editor", fullScreenGestureEnabled: false },
  },
  {
    name: "EditorForm",
    path: "editor/:kind/:id?",
    component: createEditorScreen("EditorFormScreen"),
    options: { title: "Editor" },
  },
];
