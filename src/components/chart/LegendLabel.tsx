import { StyleSheet, View } from "react-native";

import { AppText } from "../AppText";
import { WrapRow } from "../WrapRow";

export function LegendLabel({ color, label }: { color: string; label: string }) {
  return (
    <WrapRow layout="start">
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 9, height: 9, borderRadius: 3 },
});
