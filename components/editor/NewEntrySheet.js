// Asks which kind of entry to add.

import { EDITOR_KINDS } from "../../constants/editor.js";
import { capitalizeFirst } from "../../utils/text.js";
import ListRow from "../common/ListRow.js";
import RowGroup from "../common/RowGroup.js";
import Sheet from "../common/Sheet.js";

export default function NewEntrySheet({ isVisible, onSelect, onClose }) {
  return (
    <Sheet isVisible={isVisible} title="Add to the guide" onClose={onClose}>
      <RowGroup>
        {Object.entries(EDITOR_KINDS).map(([kind, { noun, icon, summary }]) => (
          <ListRow
            key={kind}
            icon={icon}
            title={capitalizeFirst(noun)}
            subtitle={summary}
            onPress={() => onSelect(kind)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
