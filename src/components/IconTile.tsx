import { StyleSheet, View } from "react-native";

import { radii, sizes, tones, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={icon} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.input,
    alignItems: "center",
    justifyContent: "center",
  },
});
