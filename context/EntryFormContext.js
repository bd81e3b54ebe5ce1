// Provides `{ definition, entry, scrollToView }` to the fields of an entry form.

import { createContext } from "react";

export const EntryFormContext = createContext(null);
