// A palm for an Svg scene, standing at (`x`, `y`). At scale 1 it is 85 units tall.

import { G, Path } from "react-native-svg";

import { artworkColors } from "../../theme/palette.js";

export default function Palm({ x, y, scale }) {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={artworkColors.palm}
    >
      <Path d="M-2 0C0-25 1-45-2-68h3C5-45 4-25 3 0z" />
      <Path d="M0-68c-9-10-22-8-28 3 9-5 18-6 28-3zM0-68c9-10 22-8 28 3-9-5-18-6-28-3zM0-68c-13-2-22 6-23 18 6-9 13-15 23-18zM0-68c13-2 22 6 23 18-6-9-13-15-23-18zM0-68c-2-11-9-17-19-16 8 3 14 8 19 16zM0-68c2-11 9-17 19-16-8 3-14 8-19 16z" />
    </G>
  );
}
