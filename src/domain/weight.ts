import type { Product, WeightUnit } from './catalog';

export const GRAMS_PER_OUNCE = 28.3495;

/** An amount in the unit that it is stamped, typed or displayed in. */
export interface Measure {
  amount: number;
  unit: WeightUnit;
}

type WeightFields = Pick<Product, 'weightGrams' | 'nominalUnit'>;

const DISPLAY_STEP: Record<WeightUnit, number> = { g: 1, oz: 0.25 };
const STAMP_STEP_OUNCES = 0.125;
/** The error of a `weightGrams` value that was rounded to a whole gram. */
const STAMP_TOLERANCE_GRAMS = 0.5;

const AMOUNT_AND_UNIT =
  /^([\d\s.,/-]+?)\s*(?:(oz|ounces?|onzas?)\.?|(g|gr|grams?|gramos?)\.?)?$/;
const DECIMAL = /^(?:\d{1,6}|\d{0,6}[.,]\d{1,6})$/;
/** `1,250` is 1.25 in one locale and 1250 in another. */
const AMBIGUOUS_DECIMAL = /^[1-9]\d{0,2},\d{3}$/;
const FRACTION = /^(?:(\d{1,6})(?:\s+|-))?(\d{1,2})\/(\d{1,2})$/;

export function convertToGrams({ amount, unit }: Measure): number {
  return unit === 'oz' ? amount * GRAMS_PER_OUNCE : amount;
}

export function convertFromGrams(grams: number, unit: WeightUnit): number {
  return unit === 'oz' ? grams / GRAMS_PER_OUNCE : grams;
}

/** Rewrites `1¼` as `1 1/4`. */
export function expandFractions(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, fraction => ` ${fraction.normalize('NFKD')}`)
    .replace(/\u2044/g, '/');
}

/**
 * Parses a positive amount with an optional unit: `1.25`, `1,25`, `1 1/4`,
 * `¾ oz`, `35g`. Returns null for any other `text`.
 */
export function parseMeasure(
  text: string,
): { amount: number; unit?: WeightUnit } | null {
  const [, amountText = '', ounces, grams] =
    AMOUNT_AND_UNIT.exec(expandFractions(text).trim().toLowerCase()) ?? [];
  const amount = parseAmount(amountText);
  if (amount === null || amount <= 0) {
    return null;
  }
  if (ounces) {
    return { amount, unit: 'oz' };
  }
  return grams ? { amount, unit: 'g' } : { amount };
}

function parseAmount(text: string): number | null {
  if (DECIMAL.test(text)) {
    return AMBIGUOUS_DECIMAL.test(text) ? null : Number(text.replace(',', '.'));
  }
  const [, whole = '0', numerator, denominator] = FRACTION.exec(text) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  // An improper fraction such as `11/4` is usually `1 1/4` without its space.
  return fraction < 1 ? Number(whole) + fraction : null;
}

/** Returns the weight in grams, or null when `parseMeasure` rejects `text`. */
export function parseWeight(
  text: string,
  defaultUnit: WeightUnit,
): number | null {
  const measure = parseMeasure(text);
  return (
    measure &&
    convertToGrams({
      amount: measure.amount,
      unit: measure.unit ?? defaultUnit,
    })
  );
}

/** Returns the size stamped on a weight; grams when it has no `nominalUnit`. */
export function getStampedMeasure({
  weightGrams,
  nominalUnit = 'g',
}: WeightFields): Measure | null {
  if (!weightGrams) {
    return null;
  }
  const amount = convertFromGrams(weightGrams, nominalUnit);
  if (nominalUnit === 'oz') {
    const nearestStamp = roundToStep(amount, STAMP_STEP_OUNCES);
    const errorGrams = Math.abs(nearestStamp - amount) * GRAMS_PER_OUNCE;
    if (nearestStamp > 0 && errorGrams <= STAMP_TOLERANCE_GRAMS) {
      return { amount: nearestStamp, unit: 'oz' };
    }
  }
  return { amount: Math.round(amount * 100) / 100, unit: nominalUnit };
}

function roundToStep(amount: number, step: number): number {
  return Math.round(amount / step) * step;
}

// Constructing an Intl.NumberFormat crosses into native code on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatAmount({ amount, unit }: Measure, locale: string): string {
  const cacheKey = `${locale} ${unit}`;
  let numberFormat = numberFormats.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(locale, {
      minimumFractionDigits: unit === 'oz' ? 2 : 0,
      maximumFractionDigits: 3,
      useGrouping: false,
    });
    numberFormats.set(cacheKey, numberFormat);
  }
  return numberFormat.format(amount);
}

/** Formats `1.25 oz` or `25 g`. */
export function formatMeasure(measure: Measure, locale = 'en'): string {
  return `${formatAmount(measure, locale)} ${measure.unit}`;
}

/** Formats `1.25` or `25`; empty for a product without a weight. */
export function formatStampedSize(
  product: WeightFields,
  locale = 'en',
): string {
  const stamped = getStampedMeasure(product);
  return stamped ? formatAmount(stamped, locale) : '';
}

/** Formats `1.25 oz` or `25 g`; empty for a product without a weight. */
export function formatStampedWeight(
  product: WeightFields,
  locale = 'en',
): string {
  const stamped = getStampedMeasure(product);
  return stamped ? formatMeasure(stamped, locale) : '';
}

/**
 * Formats `≈ 1.00 oz`, rounded to 0.25 oz or 1 g. Empty when the product is
 * stamped in `preferredUnit`, has no weight, or would round to zero.
 */
export function formatConversion(
  product: WeightFields,
  preferredUnit: WeightUnit,
  locale = 'en',
): string {
  const amount = roundToStep(
    convertFromGrams(product.weightGrams ?? 0, preferredUnit),
    DISPLAY_STEP[preferredUnit],
  );
  return amount === 0 || getStampedMeasure(product)?.unit === preferredUnit
    ? ''
    : `≈ ${formatMeasure({ amount, unit: preferredUnit }, locale)}`;
}

/** Formats `25 g` or `25 g (≈ 1.00 oz)`; empty for a product without a weight. */
export function formatWeight(
  product: WeightFields,
  preferredUnit: WeightUnit,
  locale = 'en',
): string {
  const stamped = formatStampedWeight(product, locale);
  const conversion = formatConversion(product, preferredUnit, locale);
  return conversion ? `${stamped} (${conversion})` : stamped;
}
