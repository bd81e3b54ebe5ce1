// Home's artwork: the mountains, a tiled arcade with its tower, palms and the sea.

import { StyleSheet } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { artworkColors as colors, palette } from "../../theme/palette.js";
import Palm from "./Palm.js";

const SKYLINE_HEIGHT = 158;
// The scene is anchored at the right edge; a wider screen reveals more of its left.
const SCENE_WIDTH = 680;

const ARCH_POSITIONS = [492, 514, 536, 558];
const PALMS = [
  { x: 70, scale: 0.8 },
  { x: 96, scale: 0.6 },
  { x: 250, scale: 0.5 },
  { x: 384, scale: 0.52 },
  { x: 642, scale: 1.05 },
  { x: 666, scale: 0.8 },
];

function Arch({ x, y = 138, width = 12, height = 20 }) {
  const radius = width / 2;
  return (
    <Path
      d={`M${x} ${y}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0v${height - radius}z`}
      fill={colors.shade}
    />
  );
}

export default function Skyline() {
  return (
    <Svg
      width={SCENE_WIDTH}
      height={SKYLINE_HEIGHT}
      style={styles.scene}
      aria-hidden
    >
      <Circle cx={632} cy={32} r={29} fill={palette.highlight} />
      <Path
        d="M0 84l70-26 80 22 70-16 70 26 80-26 60 14 100-34 70 22 80-12v96H0z"
        fill={colors.mountain}
      />
      <Path
        d="M0 112l110-16 120 18 110-8 80 6 110-24 150 14v48H0z"
        fill={colors.hill}
      />
      <Path
        d="M408 116h62v22h-62zM482 102h98v36h-98zM578 62h36v76h-36z"
        fill={colors.stucco}
      />
      <Path
        d="M403 117l9-11h54l9 11zM476 103l10-13h92v13zM573 63l10-13h26l10 13z"
        fill={colors.tile}
      />
      {ARCH_POSITIONS.map((x) => (
        <Arch key={x} x={x} />
      ))}
      <Arch x={419} width={9} height={14} />
      <Arch x={435} width={9} height={14} />
      <Arch x={451} width={9} height={14} />
      <Arch x={587} width={18} height={28} />
      <Arch x={585} y={81} width={8} height={13} />
      <Arch x={599} y={81} width={8} height={13} />
      <Circle
        cx={596}
        cy={95}
        r={6}
        fill="none"
        stroke={colors.shade}
        strokeWidth={1.5}
      />
      <Path
        d="M596 91v4h3"
        fill="none"
        stroke={colors.shade}
        strokeWidth={1.2}
      />
      {PALMS.map((palm) => (
        <Palm key={palm.x} y={139} {...palm} />
      ))}
      <Rect y={138} width={SCENE_WIDTH} height={20} fill={colors.sea} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  scene: { position: "absolute", right: 0, bottom: 0 },
});
