import { StyleSheet, View } from "react-native";
import { Circle, G, Path, Rect, Svg } from "react-native-svg";

import { SPARKLE_PATH } from "@/constants/logo";
import { tones, type Tone } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";

const WIDTH = 180;
const HEIGHT = 164;

export type IllustrationProps = {
  /** "quote" is a drawn clipboard. Any other value is an icon on a card. */
  subject: IconName | "quote";
  tone?: Tone;
};

export function Illustration({ subject, tone = "accent" }: IllustrationProps) {
  const { colors } = useTheme();
  const scale = useLayout().isCompact ? 0.6 : 1;
  const size = { width: WIDTH * scale, height: HEIGHT * scale };
  const { foreground, background } = tones[tone];
  const lineColor = colors[tone === "accent" ? "primary" : foreground];
  const cardProps = { fill: colors.surface, stroke: lineColor, strokeWidth: 3 };

  return (
    <View aria-hidden style={[styles.container, size]}>
      <Svg {...size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
        <Circle cx={90} cy={82} r={78} fill={colors[background]} />
        <G fill={lineColor}>
          {subject === "quote" ? (
            <>
              <Rect x={48} y={26} width={84} height={112} rx={14} {...cardProps} />
              <Rect x={72} y={18} width={36} height={16} rx={8} />
              <Path
                d="M64 58h32m12 0h8M64 74h24m20 0h8M64 90h28m16 0h8"
                stroke={colors.inputBorder}
                strokeWidth={5}
                strokeLinecap="round"
              />
              <Rect x={62} y={105} width={56} height={19} rx={9.5} />
            </>
          ) : (
            <Rect x={48} y={40} width={84} height={84} rx={22} {...cardProps} />
          )}
          {tone !== "danger" && (
            <>
              <Path d={SPARKLE_PATH} transform="translate(150 38) scale(1.5)" />
              <Path d={SPARKLE_PATH} transform="translate(28 106)" />
              <Path d={SPARKLE_PATH} transform="translate(164 66) scale(0.6)" opacity={0.5} />
            </>
          )}
        </G>
      </Svg>
      {subject !== "quote" && <Icon name={subject} color={foreground} size={38 * scale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
});
