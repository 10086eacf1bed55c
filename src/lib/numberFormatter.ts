import { getCurrencyDigits } from "./currencies";
import { divideDecimals, shiftDecimalPoint, type DecimalString } from "./decimal";

const MINUS_SIGN = "−";

const COMPACT_SCALES = [
  { exponent: 9, suffix: "B" },
  { exponent: 6, suffix: "M" },
  { exponent: 3, suffix: "k" },
];

export type NumberFormatter = ReturnType<typeof createNumberFormatter>;

/**
 * Returns display formatters for amounts in minor units of currency. Signs, rounding and compact
 * notation are applied here, because the Intl of Hermes ignores or misreads those options.
 */
export function createNumberFormatter(locale: string, currency: string) {
  const digits = getCurrencyDigits(currency);
  const createCurrencyFormat = (minimumFractionDigits: number, maximumFractionDigits: number) =>
    new Intl.NumberFormat(locale, {
      style: "currency",
      currency,
      minimumFractionDigits,
      maximumFractionDigits,
    });
  const exactFormat = createCurrencyFormat(digits, digits);
  const shortFormat = createCurrencyFormat(0, 1);
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 4 });
  const marginFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  /** $1,234.50 */
  function formatMoney(amount: number): string {
    return formatWithSign(exactFormat, shiftDecimalPoint(amount, -digits));
  }

  /** $1,235: rounded half away from zero to a major unit. */
  function formatWholeMoney(amount: number): string {
    return formatWithSign(shortFormat, divideDecimals(amount, 10 ** digits, 0));
  }

  return {
    currencySymbol: shortFormat.format(0).replace(/[\p{Nd}\s\u200e\u200f]/gu, ""),
    formatMoney,
    formatWholeMoney,

    /** $1,234.50, or a dash when there is no amount */
    formatOptionalMoney: (amount: number | null = null) =>
      amount === null ? "–" : formatMoney(amount),

    /** $8.35 for an amount of -835, where a word such as "loss" carries the sign */
    formatUnsignedMoney: (amount: number) => formatMoney(Math.abs(amount)),

    /** −$4.00 for an amount of 400 */
    formatDeduction: (amount: number) => formatMoney(-amount),

    /** +$4.00 or −$4.00 */
    formatVariance: (amount: number) => (amount > 0 ? "+" : "") + formatMoney(amount),

    /** $150 for a whole amount, otherwise $149.75 */
    formatPrice(amount: number): string {
      const majorUnits = shiftDecimalPoint(amount, -digits);
      return formatWithSign(majorUnits.includes(".") ? exactFormat : shortFormat, majorUnits);
    },

    /** $32 or $1.2k */
    formatCompactMoney(amount: number): string {
      const scale = COMPACT_SCALES.find(
        ({ exponent }) => Math.abs(amount) >= 10 ** (exponent + digits),
      );
      if (!scale) return formatWholeMoney(amount);

      const divisor = 10 ** (scale.exponent + digits);
      const fractionDigits = Math.abs(amount) < 10 * divisor ? 1 : 0;
      const text = formatWithSign(shortFormat, divideDecimals(amount, divisor, fractionDigits));
      return text.replace(/\p{Nd}(?=\P{Nd}*$)/u, (lastDigit) => lastDigit + scale.suffix);
    },

    /** 1,234.5 */
    formatDecimal: (value: DecimalString | number) => formatWithSign(decimalFormat, String(value)),

    /** 20.0%, or a dash when the margin has a zero divisor */
    formatMargin: (percent: DecimalString | null) =>
      percent === null ? "–" : `${formatWithSign(marginFormat, percent)}%`,
  };
}

function formatWithSign(format: Intl.NumberFormat, value: DecimalString): string {
  const number = Number(value);
  return (number < 0 ? MINUS_SIGN : "") + format.format(Math.abs(number));
}
