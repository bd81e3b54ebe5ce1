// Offers two ways forward; closing it takes neither. It is visible while it has a `message`.

import ActionButton from "../common/ActionButton.js";
import Sheet from "../common/Sheet.js";
import Typography from "../common/Typography.js";
import Hint from "./Hint.js";

/** `primaryProps` and `secondaryProps` are ActionButton props. */
export default function ChoiceSheet({
  title,
  message,
  hint,
  primaryProps,
  secondaryProps,
  onClose,
}) {
  return (
    <Sheet isVisible={Boolean(message)} title={title} onClose={onClose}>
      <Typography>{message}</Typography>
      {Boolean(hint) && <Hint>{hint}</Hint>}
      <ActionButton {...primaryProps} />
      <ActionButton variant="secondary" {...secondaryProps} />
    </Sheet>
  );
}
