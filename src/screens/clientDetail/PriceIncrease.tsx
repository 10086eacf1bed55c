import { Trans, useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonPair } from "@/components/ButtonPair";
import { FittedAmount } from "@/components/FittedAmount";
import { StatusLine } from "@/components/StatusLine";
import { WrapRow } from "@/components/WrapRow";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import { useServices } from "@/context/ServicesContext";
import type { ClientDetail } from "@/db/clientQueries";
import { buildPriceChangeMessage } from "@/documents/messages";
import { createQuoteForm } from "@/domain/forms/quoteForm";
import type { PriceSuggestion } from "@/domain/priceSuggestion";
import { useBusiness } from "@/hooks/queries";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { QuoteDraft } from "@/store/quoteDraftSlice";

type PriceIncreaseProps = {
  suggestion: PriceSuggestion;
  detail: ClientDetail;
  onOpenDraft: (draft: QuoteDraft) => void;
};

export function PriceIncrease({ suggestion, detail, onOpenDraft }: PriceIncreaseProps) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { settings } = useBusiness();
  const { formatMoney, formatPrice, formatWholeMoney, formatDate, fieldFormat } = useFormatters();
  const { newerQuote, summary } = detail;
  const newPrice = formatPrice(suggestion.suggestedPrice);
  const currentPrice = formatPrice(suggestion.currentPrice);

  const shareNotice = useAsyncAction(
    () =>
      sharing.shareText(
        buildPriceChangeMessage({ businessName: settings.businessName, newPrice }, t),
      ),
    t("common.couldNotShare"),
  );
  const messageButton = { label: t("suggestion.messageClient"), onPress: shareNotice.runAction };
  const quoteButton = {
    label: t("suggestion.quoteAt", { price: newPrice }),
    onPress: () =>
      onOpenDraft(createQuoteForm(suggestion.quote, summary.nickname, settings, fieldFormat)),
  };

  return (
    <>
      <WrapRow layout="baseline">
        <FittedAmount variant="display">{newPrice}</FittedAmount>
        <AppText color="textSecondary">{t("suggestion.upFrom", { price: currentPrice })}</AppText>
      </WrapRow>
      <AppText variant="small" color="textSecondary">
        {t(`suggestion.${suggestion.cause}`, {
          price: currentPrice,
          count: suggestion.sampleJobCount,
          actual: formatMoney(suggestion.meanActualCost),
          plan: formatMoney(suggestion.meanPlanCost),
        })}{" "}
        {suggestion.yearlyGain !== null && (
          <Trans
            i18nKey="suggestion.yearlyGain"
            values={{ amount: formatWholeMoney(suggestion.yearlyGain) }}
            components={{ b: <AppText variant="small" weight="semibold" color="success" /> }}
          />
        )}
      </AppText>
      <View style={styles.actions}>
        {newerQuote && newerQuote.quotedPrice >= suggestion.suggestedPrice ? (
          <>
            <StatusLine
              tone="success"
              message={t("suggestion.alreadyQuoted", {
                price: formatPrice(newerQuote.quotedPrice),
                date: formatDate(newerQuote.date, "longDay"),
              })}
            />
            <Button {...messageButton} variant="tinted" size="small" />
          </>
        ) : (
          <ButtonPair size="small" secondary={messageButton} primary={quoteButton} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: spacing.sm },
});
