import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { WrapRow } from "@/components/WrapRow";
import { spacing } from "@/constants/theme";
import type { ClientDetail } from "@/db/clientQueries";
import { suggestPrice } from "@/domain/priceSuggestion";
import { useBusiness } from "@/hooks/queries";
import { useTheme } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import type { QuoteDraft } from "@/store/quoteDraftSlice";

import { PriceIncrease } from "./PriceIncrease";
import { SufficientPrice } from "./SufficientPrice";

type UnderpricedAdviceProps = { detail: ClientDetail; onOpenDraft: (draft: QuoteDraft) => void };

export function UnderpricedAdvice({ detail, onOpenDraft }: UnderpricedAdviceProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const suggestion = suggestPrice(detail.history, useBusiness(), useToday());
  if (!suggestion) return null;

  const { needsIncrease } = suggestion;
  return (
    <Card style={[styles.card, { borderColor: colors.warningBorder }]}>
      <WrapRow>
        <AppText accessibilityRole="header" variant="small" color="textSecondary">
          {t(needsIncrease ? "suggestion.title" : "suggestion.regularPrice")}
        </AppText>
        <Chip label={t("clients.underpriced")} tone="warning" icon="alert-triangle" />
      </WrapRow>
      {needsIncrease ? (
        <PriceIncrease suggestion={suggestion} detail={detail} onOpenDraft={onOpenDraft} />
      ) : (
        <SufficientPrice
          price={suggestion.currentPrice}
          underpricedJobs={detail.history.jobs.slice(0, 2)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
