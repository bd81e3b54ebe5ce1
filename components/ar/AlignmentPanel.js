// Buttons that correct the compass, as a sideways drag does.

import { palette } from "../../theme/palette.js";
import Icon from "../common/Icon.js";
import ArrowRow from "./ArrowRow.js";
import GuidanceCard from "./GuidanceCard.js";

const STEP_DEGREES = 2;

export default function AlignmentPanel({ frameStore, notices, onDone }) {
  return (
    <>
      <ArrowRow
        left={{
          label: "Left",
          "aria-label": "Move labels left",
          onPress: () => frameStore.addHeadingOffset(STEP_DEGREES),
        }}
        center={{
          label: "Reset",
          onPress: () => frameStore.setHeadingOffset(0),
        }}
        right={{
          label: "Right",
          "aria-label": "Move labels right",
          onPress: () => frameStore.addHeadingOffset(-STEP_DEGREES),
        }}
      />
      {notices}
      <GuidanceCard
        icon={<Icon name="swap-horizontal" color={palette.onAccent} />}
        title="Line up the labels"
        detail="Drag to fit the street"
        action={{ label: "Done", onPress: onDone }}
      />
    </>
  );
}
