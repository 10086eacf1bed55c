import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { StatusLine } from "@/components/StatusLine";
import { WrapRow } from "@/components/WrapRow";
import { typography } from "@/constants/theme";
import { useSubscriptionManager } from "@/context/SubscriptionContext";

export function SubscribeControls() {
  const { t } = useTranslation();
  const { getPrice, purchasePro } = useSubscriptionManager();
  const price = useQuery({ queryKey: ["storePrice"], queryFn: getPrice, gcTime: 0 });
  const purchase = useMutation({ mutationFn: purchasePro });

  return (
    <>
      {purchase.data === "unavailable" && (
        <WrapRow style={styles.centeredRow}>
          <StatusLine tone="danger" message={t("upgrade.storeUnavailable")} />
        </WrapRow>
      )}
      <WrapRow layout="baseline" style={styles.centeredRow}>
        {price.isSuccess && <AppText variant="figure">{price.data}</AppText>}
        <AppText color="textSecondary" align="center">
          {t(`upgrade.priceStatus.${price.status}`)}
        </AppText>
      </WrapRow>
      <Button
        label={t("upgrade.subscribe")}
        isBusy={purchase.isPending}
        onPress={purchase.mutate}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t("upgrade.renewal")}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  centeredRow: {
    minHeight: typography.figure.lineHeight,
    alignContent: "center",
    justifyContent: "center",
  },
});
