// Every text color has a contrast of at least 4.5 on the surfaces that it is used on. `accent` is
// for decoration only.
export const LIGHT_COLORS = {
  background: "#FCF9F4",
  surface: "#FFFEFE",
  sheet: "#EEDCDC",
  slot: "#F7EFEE",
  chip: "#EFE5DD",
  header: "#E3A7AD",
  onHeader: "#4A262C",
  primary: "#8F4A55",
  onPrimary: "#FFFFFF",
  accent: "#D68089",
  text: "#3D302A",
  textMuted: "#6F584A",
  border: "#E4D8CE",
  outline: "#BFA9A2",
  danger: "#B3261E",
  onDanger: "#FFFFFF",
  viewerScrim: "rgba(54, 37, 34, 0.93)",
  scrim: "rgba(38, 27, 23, 0.72)"
};

export const DARK_COLORS = {
  background: "#1E1917",
  surface: "#2A2320",
  sheet: "#33282A",
  slot: "#3D3032",
  chip: "#3A302B",
  header: "#5C343B",
  onHeader: "#FBEDEE",
  primary: "#EDB3B9",
  onPrimary: "#3A1D22",
  accent: "#D68089",
  text: "#F5ECE4",
  textMuted: "#C4B0A2",
  border: "#463B35",
  outline: "#6E5D57",
  danger: "#FFB4AB",
  onDanger: "#4A0D08",
  viewerScrim: "rgba(10, 7, 6, 0.93)",
  scrim: "rgba(10, 7, 6, 0.8)"
};

/** Paper, and the ink on it, keeps its color in both themes. */
export const PAPER_COLORS = {
  stamp: "#FFFDF9",
  stampBack: "#FBF3E4",
  page: "#F3E6CF",
  wall: "#DECDBD",
  postmark: "#8F4A55",
  ink: "#3D302A",
  inkMuted: "#6F584A",
  rule: "#E4D8CE",
  shadow: "#3D2420",
  photoPlaceholderStart: "#DAD4EC",
  photoPlaceholderEnd: "#F3E7E9"
};

/** The cloth of scrapbook covers, in both themes. Each is dark enough for a paper-colored title. */
export const COVER_COLORS = ["#8F4A55", "#4F6455", "#465672", "#9A5636", "#66496A", "#3F6266"];

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  serif: "Fraunces_600SemiBold"
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.serif, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 35 },
  heading: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
  barTitle: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: "uppercase"
  }
};

export const MAX_FONT_SCALE = 2;
/** Above this font scale, rows and grids switch to layouts with room for large text. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const RADII = { card: 30, band: 20, input: 20, chip: 18, button: 14 };
export const GUTTERS = { card: 20, text: 30 };
export const SHADOWS = {
  card: "0 2px 6px rgba(61, 36, 32, 0.12)",
  lifted: "0 10px 16px rgba(61, 36, 32, 0.45)",
  floating: "0 6px 20px rgba(61, 36, 32, 0.22)"
};

export const MIN_TARGET_SIZE = 44;
/** Content is centered at this width on tablets. */
export const MAX_CONTENT_WIDTH = 600;
