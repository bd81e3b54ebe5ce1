// The error sentence under a form field.

import { palette } from "../../theme/palette.js";
import Typography from "./Typography.js";

export default function FieldError({ message }) {
  if (!message) {
    return null;
  }
  return (
    <Typography variant="small" color={palette.danger} role="alert">
      {message}
    </Typography>
  );
}
