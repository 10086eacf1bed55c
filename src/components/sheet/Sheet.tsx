import { type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "../AppText";
import { IconButton } from "../IconButton";

type SheetProps = PropsWithChildren<{
  title: string;
  isOpen: boolean;
  isFullHeight: boolean;
  onClose: () => void;
  /** Called on iOS only, when the closing animation has ended. */
  onDismiss: () => void;
}>;

export function Sheet({ title, isOpen, isFullHeight, onClose, onDismiss, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View
        style={[
          styles.backdrop,
          { backgroundColor: colors.backdrop, paddingTop: insets.top + spacing.xxl },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          <View style={styles.header}>
            <AppText accessibilityRole="header" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              label={t("common.close")}
              icon="x"
              color="textSecondary"
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.gradientCard,
    borderTopRightRadius: radii.gradientCard,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
});
