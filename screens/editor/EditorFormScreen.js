// Creates or edits a listing, event or deal.

import DealFields from "../../components/editor/DealFields.js";
import EntryEditor from "../../components/editor/EntryEditor.js";
import EventFields from "../../components/editor/EventFields.js";
import ListingFields from "../../components/editor/ListingFields.js";
import { CONTENT_KINDS } from "../../constants/content.js";
import { FORM_DEFINITIONS } from "../../utils/editor/formDefinitions.js";
import NotFoundScreen from "../home/NotFoundScreen.js";

const FIELDS_BY_KIND = {
  listings: ListingFields,
  events: EventFields,
  deals: DealFields,
};

export default function EditorFormScreen({ navigation, route }) {
  const { kind, id } = route.params;
  if (!CONTENT_KINDS.includes(kind)) {
    return <NotFoundScreen navigation={navigation} />;
  }
  const Fields = FIELDS_BY_KIND[kind];
  return (
    <EntryEditor definition={FORM_DEFINITIONS[kind]} id={id}>
      <Fields />
    </EntryEditor>
  );
}
