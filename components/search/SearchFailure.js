// Search's offline and error state. It scrolls, because the keyboard is usually open.

import FailureView from "../common/FailureView.js";
import ScrollBody from "../common/ScrollBody.js";

export default function SearchFailure(failureProps) {
  return (
    <ScrollBody>
      <FailureView
        offlineMessage="Search needs a connection. You can still browse from Home."
        {...failureProps}
      />
    </ScrollBody>
  );
}
