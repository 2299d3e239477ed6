import type { TextStyle } from "react-native";

const lightColors = {
  page: "#fafafa",
  card: "#ffffff",
  /** Beside the phone column in a wide window. */
  surround: "#e9e9ec",
  ink: "#000000",
  onInk: "#ffffff",
  onInkMuted: "rgba(255,255,255,0.72)",
  muted: "rgba(0,0,0,0.6)",
  hairline: "rgba(0,0,0,0.08)",
  outline: "rgba(0,0,0,0.18)",
  fill: "#eff2f5",
  scrim: "rgba(0,0,0,0.5)",
  /** Films are dark in both schemes. */
  film: "#0a0a0a",
  onFilm: "#ffffff",
  premium: "#4560ea",
  live: "#12784b",
  liveTint: "rgba(34,181,116,0.14)",
  destructive: "#c93838",
  record: "#ffd700",
  onRecord: "#000000",
  chartBar: "#949494",
  muscleIdle: "#cfcfcf",
  muscleAssisting: "#e08f8f",
  muscleWorked: "#d40000",
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  page: "#0a0a0a",
  card: "#141414",
  surround: "#1c1c1e",
  ink: "#ffffff",
  onInk: "#000000",
  onInkMuted: "rgba(0,0,0,0.65)",
  muted: "rgba(255,255,255,0.55)",
  hairline: "rgba(255,255,255,0.08)",
  outline: "rgba(255,255,255,0.22)",
  fill: "#1c1c1e",
  scrim: "rgba(0,0,0,0.6)",
  film: "#0a0a0a",
  onFilm: "#ffffff",
  premium: "#8497ff",
  live: "#22b574",
  liveTint: "rgba(34,181,116,0.14)",
  destructive: "#f26d6d",
  record: "#ffd700",
  onRecord: "#000000",
  chartBar: "#686868",
  muscleIdle: "#444444",
  muscleAssisting: "#962c2c",
  muscleWorked: "#ff0a0a",
};

export const SERIF_FONT = "LibreCaslonText_400Regular";
/** How soon after a tap, and how near it, another counts as its second half. */
export const DOUBLE_TAP = { withinMs: 300, withinPoints: 100 };

export const MAX_FONT_SCALE = 1.5;
/** For type that is already large, or has a seventh or a quarter of the width. */
export const MAX_TIGHT_SCALE = 1.2;

const font = (fontSize: number, lineHeight: number, fontWeight: TextStyle["fontWeight"], letterSpacing = 0) =>
  ({ fontSize, lineHeight, fontWeight, letterSpacing }) satisfies TextStyle;
const tabular: TextStyle = { fontVariant: ["tabular-nums"] };

const type = {
  entry: { ...font(84, 92, "700", -3), ...tabular },
  hero: { ...font(36, 44, "400", -0.6), fontFamily: SERIF_FONT },
  title: font(32, 37, "700", -0.8),
  timer: { ...font(28, 34, "700", -0.5), ...tabular },
  metric: { ...font(22, 28, "700", -0.4), ...tabular },
  heading: font(20, 25, "700", -0.4),
  label: font(17, 22, "600", -0.2),
  row: font(15, 20, "600", -0.1),
  input: font(17, 22, "400"),
  body: font(15, 21, "400"),
  chip: font(13, 18, "600"),
  hint: font(13, 18, "400"),
  overline: { ...font(12, 16, "600", 1.2), textTransform: "uppercase" },
  caption: { ...font(11, 14, "500"), ...tabular },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof type;

const scales = {
  type,
  space: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 },
  radius: { row: 12, button: 14, card: 16, hero: 20, pill: 999 },
  border: { hairline: 1, outline: 1.5, strong: 2.5 },
  size: {
    target: 44,
    circle: 40,
    tick: 26,
    dot: 8,
    row: 50,
    button: 54,
    option: 60,
    still: 56,
    largeStill: 76,
    bar: 4,
    chart: 200,
    barChart: 128,
    wheel: 216,
    figure: 240,
    mark: 160,
    /** The least that leaves room for the picture over its caption and controls. */
    film: 440,
    /** The part of that which a caption takes, at the usual text size. */
    filmCaption: 72,
    /** What the status bar and the header take above a film. */
    filmSurround: 100,
    dialog: 340,
    column: 430,
  },
  icon: { small: 16, regular: 20, large: 24 },
  opacity: { pressed: 0.7, disabled: 0.4 },
  motion: { fadeMs: 220, dragToClose: 80 },
} as const;

export const themes = {
  light: { ...scales, scheme: "light", colors: lightColors },
  dark: { ...scales, scheme: "dark", colors: darkColors },
} as const;

export type Theme = (typeof themes)[keyof typeof themes];
