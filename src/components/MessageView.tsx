import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { Illustration, type IllustrationProps } from "./Illustration";

type MessageViewProps = PropsWithChildren<IllustrationProps & { title: string; message: string }>;

/** An empty or error state. children holds the action that says what to do next. */
export function MessageView({ title, message, children, ...illustrationProps }: MessageViewProps) {
  return (
    <View style={styles.container}>
      <Illustration {...illustrationProps} />
      <AppText accessibilityRole="header" variant="figure" align="center" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  text: { maxWidth: 290 },
  message: { marginBottom: spacing.md },
});
