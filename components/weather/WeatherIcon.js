// The icon for current or daily conditions.

import { palette } from "../../theme/palette.js";
import { getCondition } from "../../utils/weather.js";
import Icon from "../common/Icon.js";

export default function WeatherIcon({ conditions, size }) {
  const { icon } = getCondition(conditions);
  const color = icon.includes("sunny") ? palette.highlight : palette.accent;
  return <Icon name={icon} size={size} color={color} />;
}
