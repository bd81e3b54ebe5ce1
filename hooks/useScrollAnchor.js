// Scroll anchoring for a CardList. FlashList's own follows a re-sorted item and hides a new first one.

import { useRef } from "react";

function getVisibleRows(list, data) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return data.slice(startIndex, endIndex + 1).map(({ id }, rowIndex) => ({
    id,
    nextId: data[startIndex + rowIndex + 1]?.id,
    top:
      list.getLayout(startIndex + rowIndex).y -
      list.getAbsoluteLastScrollOffset(),
  }));
}

/** Returns the scroll offset that restores `rows`, skipping any that was removed or reordered. */
function findAnchoredOffset(list, data, rows) {
  for (const { id, nextId, top } of rows) {
    const index = data.findIndex((item) => item.id === id);
    if (index >= 0 && data[index + 1]?.id === nextId) {
      return Math.max(0, list.getLayout(index).y - top);
    }
  }
  return null;
}

/**
 * Returns CardList props that keep the visible cards still when `data` changes above them.
 * The list keeps its offset instead when it is at the top or `orderKey` changes.
 */
export function useScrollAnchor({ listRef, data, orderKey }) {
  const anchorRef = useRef(null);

  function recordAnchor() {
    const list = listRef.current;
    const offset = list?.getAbsoluteLastScrollOffset() ?? 0;
    const rows = offset > 0 ? getVisibleRows(list, data) : [];
    anchorRef.current = { data, orderKey, offset, rows };
  }

  function isAnchorOffset(offset) {
    return Math.abs(offset - anchorRef.current?.offset) < 1;
  }

  // The anchor outlives its own correction, which renders rows that still have to be measured.
  function handleScroll({ nativeEvent }) {
    if (!isAnchorOffset(nativeEvent.contentOffset.y)) {
      recordAnchor();
    }
  }

  function handleLayoutCommit() {
    const anchor = anchorRef.current;
    const isUpdated = anchor?.orderKey === orderKey && anchor.data !== data;
    const offset = isUpdated
      ? findAnchoredOffset(listRef.current, data, anchor.rows)
      : null;
    if (offset === null) {
      recordAnchor();
    } else if (!isAnchorOffset(offset)) {
      anchorRef.current = { ...anchor, offset };
      listRef.current.scrollToOffset({ offset, animated: false });
    }
  }

  return { onScroll: handleScroll, onCommitLayoutEffect: handleLayoutCommit };
}
