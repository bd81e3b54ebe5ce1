// An event on a day after its first. It is compact, so that long runs do not bury the day's own events.

import { palette } from "../../theme/palette.js";
import { formatEventEnd } from "../../utils/eventText.js";
import Card from "../common/Card.js";
import Icon from "../common/Icon.js";
import ListRow from "../common/ListRow.js";

export default function ContinuingEventRow({ event, today, onPress }) {
  return (
    <Card>
      <ListRow
        icon="repeat"
        title={event.title}
        subtitle={`Continues until ${formatEventEnd(event, today)}`}
        trailing={
          <Icon name="chevron-forward" size={18} color={palette.muted} />
        }
        onPress={() => onPress(event)}
      />
    </Card>
  );
}
