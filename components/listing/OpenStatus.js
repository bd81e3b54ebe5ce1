// Open or closed, with the next change. It follows the clock.

import { useClockStore } from "../../stores/clockStore.js";
import { palette } from "../../theme/palette.js";
import { getOpenStatus } from "../../utils/hours.js";
import Typography from "../common/Typography.js";

const STATE_COLORS = {
  open: palette.success,
  closingSoon: palette.warning,
  closed: palette.danger,
};

export default function OpenStatus({ hours }) {
  const weekMinute = useClockStore((state) => state.weekMinute);
  const status = getOpenStatus(hours, weekMinute);
  if (!status) {
    return null;
  }
  return (
    <Typography variant="small" color={palette.muted}>
      <Typography variant="smallStrong" color={STATE_COLORS[status.state]}>
        {status.label}
      </Typography>
      {status.detail && ` · ${status.detail}`}
    </Typography>
  );
}
