import { useState } from "react";
import { useTranslation } from "react-i18next";

import { typography } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

import { estimateAmountWidth } from "../textWidth";
import { InputBox, type InputBoxProps } from "./InputBox";

const MIN_FONT_SIZE = 10;

type NumberInputBoxProps = InputBoxProps & { fontSize?: number };

/** An input with the decimal keypad, whose text shrinks so that a long number stays whole. */
export function NumberInputBox({
  fontSize = typography.body.fontSize,
  style,
  ...inputProps
}: NumberInputBoxProps) {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const [width, setWidth] = useState(Infinity);
  const fittingFontSize =
    width / estimateAmountWidth(inputProps.value || inputProps.placeholder || "0", 1);
  return (
    <InputBox
      {...inputProps}
      keyboardType="decimal-pad"
      // This adds a Done bar to the iOS decimal pad, which has no return key.
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t("common.done")}
      autoCorrect={false}
      allowFontScaling={false}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[
        style,
        { fontSize: Math.max(MIN_FONT_SIZE, Math.min(fontSize * fontScale, fittingFontSize)) },
      ]}
    />
  );
}
