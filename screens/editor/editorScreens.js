// The editor's screens form one lazy chunk. Modules shared by two chunks would join the browser's first load.

export { default as EditorContentScreen } from "./EditorContentScreen.js";
export { default as EditorFormScreen } from "./EditorFormScreen.js";
export { default as EditorStreetImageScreen } from "./EditorStreetImageScreen.js";
