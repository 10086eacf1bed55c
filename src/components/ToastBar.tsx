import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { useCurrentToast, useToastActions, type Toast } from "@/context/ToastContext";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { LinkButton } from "./LinkButton";

const TOAST_ICONS = { success: "check-circle", info: "info", error: "alert-triangle" } as const;

/** Shows the current toast while its screen has focus. Outside ToastProvider it is always empty. */
export function ToastBar() {
  const toast = useCurrentToast();
  return toast && <ToastOnFocusedScreen toast={toast} />;
}

function ToastOnFocusedScreen({ toast }: { toast: Toast }) {
  return useIsFocused() && <VisibleToast toast={toast} />;
}

function VisibleToast({ toast }: { toast: Toast }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dismissToast } = useToastActions();
  const { message, kind, onUndo } = toast;

  // An error or an undo belongs to the screen that showed it, and ends when that screen is left.
  useEffect(() => {
    return toast.kind === "error" || toast.onUndo ? () => dismissToast(toast) : undefined;
  }, [toast, dismissToast]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[
        styles.toast,
        { backgroundColor: kind === "error" ? colors.dangerFill : colors.toast },
      ]}
    >
      <Icon name={TOAST_ICONS[kind]} color="onPrimary" size={18} />
      <AppText variant="small" weight="medium" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <LinkButton
          label={t("common.undo")}
          color="onToastAction"
          onPress={() => {
            dismissToast(toast);
            onUndo();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.notice,
    boxShadow: shadows.toast,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
