import { i18n } from '@Locales/i18n';

/** Both fields are absent while the text is empty or only a sign. */
export interface ParsedInput {
  value?: number;
  errorMessage?: string;
}

export interface NumberRule {
  min: number;
  max: number;
  /** Reads "5,434" and "5.434" as 5434, because the quantity never has three decimals. */
  isWhole?: boolean;
}

const INCOMPLETE_PATTERN = /^[+-]?[.,]?$/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
/** Groups of three digits with one separator, then optionally a fraction with another. */
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d*)?$/;
const ONE_GROUP_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

export function formatGroupedNumber(value: number, maxDecimalCount = 0): string {
  // Adding 0 converts -0 to 0.
  return (Number(value.toFixed(maxDecimalCount)) + 0).toLocaleString('en-US');
}

export function parseNumberInput(
  typedText: string,
  { min, max, isWhole }: NumberRule,
): ParsedInput {
  const text = typedText
    .normalize('NFKC')
    .trim()
    .replace(/^[-−–]\s*/, '-');
  if (INCOMPLETE_PATTERN.test(text)) return {};

  const isFractionPossible = !isWhole && ONE_GROUP_PATTERN.test(text);
  if (isFractionPossible && text.includes(',')) {
    return {
      errorMessage: i18n.t('calculators:errors.ambiguous', {
        whole: text.replace(',', ''),
        decimal: text.replace(',', '.'),
      }),
    };
  }

  const groups = isFractionPossible ? null : GROUPED_PATTERN.exec(text);
  const ungroupedText = groups ? `${groups[1]?.replace(/[., ]/g, '')}${groups[3] ?? ''}` : text;
  const decimalText = ungroupedText.replace(',', '.');
  const value = Number(decimalText);
  if (DECIMAL_PATTERN.test(decimalText) && value >= min && value <= max) return { value };
  return { errorMessage: formatRangeError({ min, max }) };
}

export function formatRangeError({ min, max }: NumberRule): string {
  return i18n.t('calculators:errors.range', {
    min: formatGroupedNumber(min, 2),
    max: formatGroupedNumber(max, 2),
  });
}
