// A row that opens another screen.

import { palette } from "../../theme/palette.js";
import Icon from "../common/Icon.js";
import ListRow from "../common/ListRow.js";

export default function NavigationRow(rowProps) {
  return (
    <ListRow
      trailing={<Icon name="chevron-forward" size={18} color={palette.muted} />}
      {...rowProps}
    />
  );
}
