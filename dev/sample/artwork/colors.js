// The illustrations' colors: fixed ones, and one set for each time of day.

export const CREAM = "#FFFBF2";
export const CLAY = "#B84E2F";
export const CORAL = "#E8795A";
export const PINK = "#F3B3AC";
export const MAGENTA = "#C8497A";
export const GOLD = "#F4B544";
export const ORANGE = "#EE8F32";
export const TAN = "#DDAE72";
export const WOOD = "#96603C";
export const BROWN = "#57362A";
export const LIME = "#A9C15B";
export const LEAF = "#4F8A5B";
export const PINE = "#1F4D3A";
export const AQUA = "#7CC7CC";
export const TEAL = "#2A7F91";
export const NAVY = "#0E4A5A";
export const BLUE = "#2A569B";
export const VIOLET = "#8E72C0";
export const WINE = "#7A2338";
export const INK = "#22282C";
export const SHADOW = "#1E1B161F";
export const GLASS = "#FFFFFF80";

export const LIGHTINGS = {
  morning: {
    sky: "#FBE3B7",
    sun: GOLD,
    sunY: 62,
    cloud: "#FFF4DD",
    mountain: "#C9A99B",
    hill: "#8FA68C",
    lawn: "#79A06B",
    sea: TEAL,
    wave: "#6FB3BC",
    sand: "#EDD5A8",
    wall: CREAM,
    window: "#35575F",
    room: "#FBE3B7",
    halo: "#F8D391",
    accent: TEAL,
  },
  noon: {
    sky: "#C4E3F1",
    sun: "#FBD06A",
    sunY: 50,
    cloud: "#F4FAFC",
    mountain: "#A3A8C2",
    hill: "#86AC8A",
    lawn: "#6FA565",
    sea: "#2B8FAE",
    wave: "#86CBDA",
    sand: "#F4E1B8",
    wall: CREAM,
    window: "#35575F",
    room: "#CFE6E2",
    halo: "#B2D7D3",
    accent: CLAY,
  },
  sunset: {
    sky: "#F8C7A8",
    sun: "#F39446",
    sunY: 104,
    cloud: "#FBDDC6",
    mountain: "#B4869A",
    hill: "#7F8B7C",
    lawn: "#6A8B62",
    sea: "#3D6C8A",
    wave: "#E9A98E",
    sand: "#E6BE98",
    wall: "#FFF2E2",
    window: "#584358",
    room: "#F8D5C6",
    halo: "#F3BBA6",
    accent: BLUE,
  },
  night: {
    sky: "#173B52",
    sun: "#F8ECCB",
    sunY: 58,
    cloud: "#234C66",
    mountain: "#2F5070",
    hill: "#3C6A68",
    lawn: "#37624F",
    sea: "#14506A",
    wave: "#4B8CA3",
    sand: "#8E8578",
    wall: "#EADFC9",
    window: GOLD,
    room: "#173B52",
    halo: "#22546B",
    accent: CLAY,
    starCount: 26,
  },
};
