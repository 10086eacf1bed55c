import { LinearGradient } from "expo-linear-gradient";
import { Path, Svg } from "react-native-svg";

import { LOGO_PATH } from "@/constants/logo";
import { brandColors } from "@/constants/theme";

const CORNER_RADIUS_RATIO = 0.225;

export function Logo({ size }: { size: number }) {
  return (
    <LinearGradient
      aria-hidden
      colors={[brandColors.logoGradientStart, brandColors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={LOGO_PATH} fill={brandColors.onPrimary} fillRule="evenodd" />
      </Svg>
    </LinearGradient>
  );
}
