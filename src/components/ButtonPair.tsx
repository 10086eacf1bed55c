import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";

import { Button } from "./Button";
import { Columns } from "./Columns";

type PairedButton = Pick<ComponentProps<typeof Button>, "label" | "onPress" | "icon">;

type ButtonPairProps = {
  secondary: PairedButton;
  primary: PairedButton;
  size?: "regular" | "small";
};

/** Two buttons of equal width, which stack at large text sizes. */
export function ButtonPair({ secondary, primary, size }: ButtonPairProps) {
  return (
    <Columns minColumnWidth={120} gap={spacing.sm}>
      <Button {...secondary} variant="tinted" size={size} style={styles.button} />
      <Button {...primary} size={size} style={styles.button} />
    </Columns>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
