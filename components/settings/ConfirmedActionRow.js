// A row that asks for confirmation, runs `action` and reports the outcome in a snackbar.

import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { showSnackbar } from "../../stores/snackbarStore.js";
import ConfirmSheet from "../common/ConfirmSheet.js";
import ListRow from "../common/ListRow.js";

/** `confirmation` holds ConfirmSheet props. */
export default function ConfirmedActionRow({
  confirmation,
  action,
  successMessage,
  ...rowProps
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { isPending, mutate } = useMutation({
    mutationFn: action,
    gcTime: 0,
    onSuccess: () => showSnackbar(successMessage),
    onError: (error) => showSnackbar(error.message),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <ListRow onPress={() => setIsConfirming(true)} {...rowProps} />
      <ConfirmSheet
        isVisible={isConfirming}
        isBusy={isPending}
        onConfirm={() => mutate()}
        onCancel={() => setIsConfirming(false)}
        {...confirmation}
      />
    </>
  );
}
