// Drives a ConfirmSheet from async code.

import { useEffect, useState } from "react";

/** `requestConfirmation(props)` opens the sheet and resolves to the answer. Spread `sheetProps` on one ConfirmSheet. */
export function useConfirmation() {
  const [request, setRequest] = useState(null);
  // A request that is replaced or unmounted resolves as declined.
  useEffect(() => () => request?.resolve(false), [request]);

  function requestConfirmation(props) {
    return new Promise((resolve) => setRequest({ props, resolve }));
  }

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  const sheetProps = {
    ...request?.props,
    isVisible: request !== null,
    onConfirm: () => resolveRequest(true),
    onCancel: () => resolveRequest(false),
  };
  return { requestConfirmation, sheetProps };
}
