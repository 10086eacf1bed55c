import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, tones, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type NoticeProps = {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: ReactNode;
  /** A control under the message. */
  action?: ReactNode;
  trailing?: ReactNode;
};

export function Notice({ tone, icon, title, message, action, trailing }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={18} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="small" weight="semibold" color={foreground}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="small" color={foreground}>
            {message}
          </AppText>
        )}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.notice,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: "flex-start", marginTop: spacing.xs },
});
