// A line of muted help text.

import { palette } from "../../theme/palette.js";
import Typography from "../common/Typography.js";

export default function Hint(textProps) {
  return <Typography variant="small" color={palette.muted} {...textProps} />;
}
