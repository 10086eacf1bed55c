import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from "react-native-reanimated";

import { springs } from "@/constants/theme";

type SlidingIndicatorProps = PropsWithChildren<{ selectedIndex: number; columnCount: number }>;

/** Slides children behind the selected one of its parent's equal columns. */
export function SlidingIndicator({ selectedIndex, columnCount, children }: SlidingIndicatorProps) {
  const columnPercent = 100 / columnCount;
  const position = useDerivedValue(() => withSpring(selectedIndex, springs.slide));
  const positionStyle = useAnimatedStyle(() => ({ left: `${position.get() * columnPercent}%` }));
  return (
    <Animated.View style={[styles.indicator, { width: `${columnPercent}%` }, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  indicator: { position: "absolute", top: 0, bottom: 0, pointerEvents: "none" },
});
