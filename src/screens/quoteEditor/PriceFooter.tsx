import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { NumberInputBox } from "@/components/fields/NumberInputBox";
import { LinkButton } from "@/components/LinkButton";
import { StatusLine } from "@/components/StatusLine";
import { WrapRow } from "@/components/WrapRow";
import { fonts, sizes, spacing } from "@/constants/theme";
import { useFormatters } from "@/context/FormatContext";
import type { MinorUnits } from "@/domain/money";
import { useLayout } from "@/hooks/useLayout";
import { useTheme } from "@/hooks/useTheme";

import type { EditorSectionProps } from "./editorProps";
import { usePriceStatus } from "./usePriceStatus";

/** A longer symbol and price need the room of the inline label. */
const MAX_LABELED_PRICE_LENGTH = 8;

type PriceFooterProps = EditorSectionProps & {
  onSelectPrice: (price: MinorUnits) => void;
  onSave: () => void;
};

export function PriceFooter({ form, evaluation, onSelectPrice, onSave }: PriceFooterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { currencySymbol } = useFormatters();
  const { isCompact } = useLayout();
  const { tone, message, shortcut } = usePriceStatus({ form, evaluation });
  const { error, ...priceBinding } = form.bindField("price");
  const isBelowBreakEven =
    !evaluation.errors.price && evaluation.assessment?.level === "belowBreakEven";
  const priceStyle = {
    fontFamily: fonts.bold,
    fontSize: isCompact ? 17 : 20,
    color: isBelowBreakEven ? colors.danger : colors.text,
  };
  const showsLabel =
    !isCompact && (currencySymbol + priceBinding.value).length <= MAX_LABELED_PRICE_LENGTH;

  return (
    <>
      <WrapRow>
        <StatusLine tone={tone} message={message} refersToField={form.invalidField !== undefined} />
        {shortcut && (
          <LinkButton
            isInline
            label={shortcut.label}
            onPress={() => onSelectPrice(shortcut.price)}
          />
        )}
      </WrapRow>
      <View style={styles.row}>
        <NumberInputBox
          {...priceBinding}
          label={t("field.price")}
          placeholder={showsLabel ? undefined : t("field.price")}

          isInvalid={isBelowBreakEven || error !== undefined}
          leading={
            <View aria-hidden style={styles.row}>
              {showsLabel && (
                <AppText variant="small" weight="medium" color="textSecondary">
                  {t("field.price")}
                </AppText>
              )}
              <AppText variant="heading" maxFontSizeMultiplier={1.3} style={priceStyle}>
                {currencySymbol}
              </AppText>
            </View>
          }
          fontSize={priceStyle.fontSize}
          style={priceStyle}
          boxStyle={[styles.priceBox, showsLabel && styles.labeledPriceBox]}
        />
        <Button
          label={t("common.save")}
          isDisabled={form.invalidField !== undefined || evaluation.planError !== null}
          onPress={onSave}
          style={isCompact ? styles.compactSaveButton : styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  priceBox: { flex: 1, minHeight: sizes.button, gap: spacing.xs },
  labeledPriceBox: { gap: 1 },
  saveButton: { minWidth: 108 },
  compactSaveButton: { paddingHorizontal: spacing.lg },
});
