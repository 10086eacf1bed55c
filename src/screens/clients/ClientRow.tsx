import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { RecordRow } from "@/components/RecordRow";
import { TrendIcon } from "@/components/TrendIcon";
import { WrapRow } from "@/components/WrapRow";
import { radii, sizes, tones } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { ClientSummary } from "@/domain/clients";
import { useTheme } from "@/hooks/useTheme";

function getInitials(nickname: string): string {
  const words = nickname.match(/[\p{L}\p{N}]\S*/gu) ?? [nickname];
  return words
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join("")
    .toUpperCase();
}

export const ClientRow = memo(function ClientRow({ client }: { client: ClientSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatMoney, formatOptionalMoney } = useFormatters();
  const { nickname, averageProfit, latestProfitPerHour, trend, isUnderpriced } = client;
  const avatarTone = isUnderpriced ? tones.warning : tones.accent;
  const averageText =
    averageProfit === null
      ? t("clients.noneLogged")
      : t("clients.averageProfit", { amount: formatMoney(averageProfit) });
  const jobCountText = t("common.jobCount", { count: client.jobCount });
  const caption = client.jobCount === 0 ? jobCountText : `${jobCountText} · ${averageText}`;

  return (
    <RecordRow
      labelParts={[
        nickname,
        isUnderpriced && t("clients.underpriced"),
        caption,
        latestProfitPerHour !== null &&
          `${t("client.latestProfitPerHour")} ${formatMoney(latestProfitPerHour)}`,
        trend !== null && t(`trend.${trend}`),
      ]}
      onPress={() => navigation.navigate("ClientDetail", { clientId: client.id })}
      leading={
        <View style={[styles.avatar, { backgroundColor: colors[avatarTone.background] }]}>
          <AppText
            variant="small"
            weight="semibold"
            color={avatarTone.foreground}
            allowFontScaling={false}
          >
            {getInitials(nickname)}
          </AppText>
        </View>
      }
      figures={
        <>
          {trend && <TrendIcon trend={trend} size={16} />}
          <AppText
            variant="small"
            weight="semibold"
            color={(latestProfitPerHour ?? 0) < 0 ? "danger" : "text"}
            isTabular
          >
            {formatOptionalMoney(latestProfitPerHour)}
          </AppText>
        </>
      }
    >
      <WrapRow layout="start">
        <AppText weight="semibold">{nickname}</AppText>
        {isUnderpriced && <Chip label={t("clients.underpriced")} tone="warning" />}
      </WrapRow>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </RecordRow>
  );
});

const styles = StyleSheet.create({
  avatar: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
