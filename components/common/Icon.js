// A decorative Ionicon. The control around it carries the accessible label.

import { Ionicons } from "../../theme/iconSet.js";
import { palette } from "../../theme/palette.js";

export default function Icon({ name, size = 20, color = palette.text, style }) {
  return (
    <Ionicons name={name} size={size} color={color} style={style} aria-hidden />
  );
}
