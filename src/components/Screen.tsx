import { useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { shadows, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { ToastBar } from "./ToastBar";

type ScreenLayoutProps = PropsWithChildren<{
  /** The navigation element that already covers one safe-area edge of this screen. */
  navigationBar?: "header" | "tabBar" | "none";
  /** Stays above the scrolling content. */
  pinnedContent?: ReactNode;
  /** Stays at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** Pass false when children is a virtualized list, which scrolls by itself. */
  isScrollable?: boolean;
}>;

/** Owns the background, safe area, scrolling, keyboard handling and toast of every screen. */
export function Screen({
  navigationBar = "header",
  pinnedContent,
  footer,
  floatingAction,
  isScrollable = true,
  children,
}: ScreenLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const topInset = navigationBar === "header" ? 0 : insets.top;
  const bottomInset = navigationBar === "tabBar" ? 0 : insets.bottom;
  const footerHeight = footer ? measuredFooterHeight : 0;
  const uncoveredBottomInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: topInset }]}>
      {pinnedContent && <View style={styles.pinnedContent}>{pinnedContent}</View>}
      <View style={[styles.screen, { marginBottom: footerHeight }]}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            // The margin leaves room for the error message under the focused field.
            bottomOffset={Math.max(footerHeight - bottomInset, 0) + 2 * spacing.xl}
            keyboardShouldPersistTaps="handled"
            // A hardware keyboard can then scroll content that holds no control.
            tabIndex={0}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: uncoveredBottomInset + spacing.xl },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </View>
      <KeyboardStickyView
        enabled={Boolean(footer)}
        offset={{ opened: bottomInset }}
        style={[styles.overlay, { paddingBottom: uncoveredBottomInset }]}
      >
        <ToastBar />
        {floatingAction && <View style={styles.floatingAction}>{floatingAction}</View>}
        {footer && (
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderColor: colors.border,
                paddingBottom: bottomInset + spacing.md,
              },
            ]}
          >
            {footer}
          </View>
        )}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  pinnedContent: { zIndex: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  overlay: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  floatingAction: { alignSelf: "flex-end", marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    borderTopWidth: 1,
    boxShadow: shadows.bar,
  },
});
