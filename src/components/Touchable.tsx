import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { springs } from "@/constants/theme";

const PRESSED_SCALE_REDUCTION = 0.02;
const PRESSED_OPACITY_REDUCTION = 0.2;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type TouchableProps = Pick<
  PressableProps,
  "role" | "disabled" | "aria-busy" | "aria-checked" | "aria-selected"
> & {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of buttons and rows: it requires a label and shows that it is pressed. */
export function Touchable({
  label,
  role = "button",
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - PRESSED_OPACITY_REDUCTION * pressProgress.get(),
    transform: [{ scale: 1 - PRESSED_SCALE_REDUCTION * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
      style={[style, pressStyle]}
    />
  );
}
