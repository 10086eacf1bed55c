import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { WrapRow } from "./WrapRow";

type SectionTitleProps = {
  title: string;
  /** Text at the trailing edge, such as a total. */
  detail?: string;
  action?: ReactNode;
};

export function SectionTitle({ title, detail, action }: SectionTitleProps) {
  return (
    <WrapRow style={styles.title}>
      <AppText accessibilityRole="header" variant="sectionLabel" color="textSecondary">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="sectionLabel" color="textSecondary">
          {detail}
        </AppText>
      )}
      {action}
    </WrapRow>
  );
}

export function Section({ children, ...titleProps }: PropsWithChildren<SectionTitleProps>) {
  return (
    <View>
      <SectionTitle {...titleProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: 6, paddingBottom: spacing.sm },
});
