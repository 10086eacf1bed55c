import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { radii, spacing } from "@/constants/theme";
import type { JobWithClient } from "@/db/jobRepository";
import { useIsPro } from "@/hooks/queries";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";

import { useShareQuote } from "./useShareQuote";

export function ActionTiles({ job, client, onRepeat }: JobWithClient & { onRepeat: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { shareText, sharePdf } = useShareQuote({ job, client });

  return (
    <View style={styles.tiles}>
      <ActionTile icon="repeat" label={t("job.repeat")} onPress={onRepeat} />
      <ActionTile
        icon="edit-2"
        label={t("job.edit")}
        onPress={() => navigation.navigate("EditJob", { jobId: job.id })}
      />
      <ActionTile icon="message-square" label={t("job.textQuote")} onPress={shareText.runAction} />
      <ActionTile
        icon="file-text"
        label={t("job.quotePdf")}
        isLocked={!isPro}
        isBusy={sharePdf.isBusy}
        onPress={isPro ? sharePdf.runAction : () => navigation.navigate("Upgrade")}
      />
    </View>
  );
}

type ActionTileProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLocked?: boolean;
  isBusy?: boolean;
};

function ActionTile({ icon, label, onPress, isLocked, isBusy }: ActionTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  return (
    <Touchable
      label={isLocked ? t("plan.needsPro", { feature: label }) : label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.tile, isCompact && styles.halfRowTile, { backgroundColor: colors.accentTint }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={icon} color="accent" />
      )}
      <AppText variant="caption" weight="semibold" color="accent" align="center">
        {label}
      </AppText>
      {isLocked && (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <AppText variant="micro" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {t("plan.proBadge")}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  halfRowTile: { flexBasis: "40%" },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radii.notice,
  },
  badge: {
    position: "absolute",
    top: -6,
    right: -2,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.full,
  },
});
