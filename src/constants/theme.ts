import type { TextStyle } from "react-native";

/** Colors that are the same in both themes. */
export const brandColors = {
  primary: "#2563EB",
  onPrimary: "#FFFFFF",
  onPrimaryMuted: "#F1F6FF",
  onPrimaryDisabled: "rgba(255, 255, 255, 0.55)",
  onPrimaryDivider: "rgba(255, 255, 255, 0.22)",
  onPrimaryShade: "rgba(15, 23, 42, 0.24)",
  primaryOnWhite: "#1D4ED8",
  gradientEnd: "#1E3FAF",
  logoGradientStart: "#3B82F6",
  dangerFill: "#DC2626",
  chartWarning: "#F59E0B",
  chartLoss: "#EF4444",
  onToastAction: "#A8CBFF",
};

export const lightColors = {
  ...brandColors,
  background: "#F6F8FB",
  surface: "#FFFFFF",
  surfaceMuted: "#EDF1F7",
  surfaceRaised: "#FFFFFF",
  border: "#E2E8F0",
  inputBorder: "#CBD5E1",
  text: "#0F172A",
  textSecondary: "#556378",
  accent: "#1D4ED8",
  accentTint: "#E3EDFF",
  success: "#15703A",
  successTint: "#E2F6E9",
  warning: "#A14A08",
  warningTint: "#FEF1DC",
  warningBorder: "#F8C878",
  danger: "#C01F1F",
  dangerTint: "#FDE8E8",
  toast: "#0F172A",
  backdrop: "rgba(15, 23, 42, 0.45)",
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...brandColors,
  background: "#000000",
  surface: "#1C1C1E",
  surfaceMuted: "#2C2C2E",
  surfaceRaised: "#48484A",
  border: "#303034",
  inputBorder: "#48484A",
  text: "#F2F2F7",
  textSecondary: "#A6A6AD",
  accent: "#7DB0FF",
  accentTint: "#16294B",
  success: "#4ADE80",
  successTint: "#12301D",
  warning: "#FBBF4A",
  warningTint: "#36270C",
  warningBorder: "#8A5F14",
  danger: "#FF7B72",
  dangerTint: "#3C1715",
  toast: "#3A3A3C",
  backdrop: "rgba(0, 0, 0, 0.65)",
};

/** success is at or above target or plan, warning is below it, danger is a loss or an error. */
export const tones = {
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
  accent: { foreground: "accent", background: "accentTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const categoryColors = {
  labor: "#2563EB",
  supplies: "#38BDF8",
  travel: "#8B5CF6",
  overhead: "#94A3B8",
  otherCosts: "#EC4899",
  fee: "#F59E0B",
  profit: "#22B35E",
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 12, notice: 14, card: 18, gradientCard: 22, full: 999 };

export const sizes = { touchTarget: 44, input: 48, button: 52, iconTile: 40 };

export const shadows = {
  thumb: "0 1px 3px rgba(15, 23, 42, 0.16)",
  bar: "0 -2px 12px rgba(15, 23, 42, 0.06)",
  primary: "0 6px 16px rgba(37, 99, 235, 0.24)",
  toast: "0 6px 16px rgba(15, 23, 42, 0.24)",
};

export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.18 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  chip: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  sectionLabel: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

/** Reanimated skips these springs when the system's Reduce Motion setting is on. */
export const springs = {
  press: { damping: 20, mass: 0.3, stiffness: 320, overshootClamping: true },
  slide: { damping: 22, mass: 0.6, stiffness: 260 },
};
