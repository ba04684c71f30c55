import {
  CATEGORY_ORDER,
  type FitmentRule,
  type Product,
  type ProductCategory,
} from './catalog';
import { listDistinctNames, toVehicleKey, type Vehicle } from './vehicle';

/** The rims that a vehicle can have. A rule for `any` rim applies to both. */
export const RIMS = ['steel', 'alloy'] as const;
export type Rim = (typeof RIMS)[number];

/** The user's statement that the vehicle has none of the trims that rules name. */
export const OTHER_TRIM = '*';

export interface RimFitment {
  /** Empty when no rule matches, and while `needsTrim` is true. */
  rules: FitmentRule[];
  /** Whether the rules for this rim depend on a trim that is not known. */
  needsTrim: boolean;
}

export interface Fitment extends Record<Rim, RimFitment> {
  /** The trims that rules name for this year, make and model. */
  trims: string[];
  /** One of `trims`, OTHER_TRIM, or undefined while the trim is not known. */
  resolvedTrim?: string;
}

export function matchFitment(
  vehicle: Vehicle,
  rules: readonly FitmentRule[],
): Fitment {
  const modelRules = rules.filter(
    rule =>
      isSameName(rule.make, vehicle.make) &&
      isSameName(rule.model, vehicle.model) &&
      rule.yearFrom <= vehicle.year &&
      vehicle.year <= rule.yearTo,
  );
  const trims = listDistinctNames(modelRules.flatMap(rule => rule.trim || []));
  const resolvedTrim = resolveTrim(vehicle.trim ?? '', trims);
  return {
    trims,
    resolvedTrim,
    steel: matchRim('steel', modelRules, resolvedTrim),
    alloy: matchRim('alloy', modelRules, resolvedTrim),
  };
}

function isSameName(left: string, right: string): boolean {
  return toVehicleKey(left) === toVehicleKey(right);
}

function resolveTrim(
  vehicleTrim: string,
  ruleTrims: string[],
): string | undefined {
  const isMissingOrList =
    toVehicleKey(vehicleTrim) === '' ||
    /[/,;|&]|\s(or|and)\s/i.test(vehicleTrim);
  return (
    ruleTrims.find(trim => isSameName(trim, vehicleTrim)) ??
    (isMissingOrList ? undefined : OTHER_TRIM)
  );
}

function matchRim(
  rim: Rim,
  modelRules: FitmentRule[],
  trim: string | undefined,
): RimFitment {
  const rimRules = modelRules.filter(
    rule => rule.rimType === rim || rule.rimType === 'any',
  );
  if (trim === undefined && rimRules.some(rule => rule.trim)) {
    return { rules: [], needsTrim: true };
  }
  const trimRules = rimRules.filter(
    rule => rule.trim && trim && isSameName(rule.trim, trim),
  );
  return {
    rules:
      trimRules.length > 0 ? trimRules : rimRules.filter(rule => !rule.trim),
    needsTrim: false,
  };
}

/** The rims that have rules, or will have once the trim is known. */
export function listCoveredRims(fitment: Fitment): Rim[] {
  return RIMS.filter(
    rim => fitment[rim].needsTrim || fitment[rim].rules.length > 0,
  );
}

export function listClipStyleCodes(rules: readonly FitmentRule[]): string[] {
  return [...new Set(rules.map(rule => rule.clipStyleCode))];
}

export function isSuitableForRim({ rimTypes }: Product, rim: Rim): boolean {
  return rimTypes.includes(rim) || rimTypes.includes('any');
}

export function isUniversalAdhesive(product: Product): boolean {
  return product.category === 'adhesive' && product.rimTypes.includes('any');
}

/** The active `candidates` that any of `rules` recommends for `rim`. */
export function selectRuleProducts(
  rules: readonly FitmentRule[],
  rim: Rim,
  candidates: readonly Product[],
): Product[] {
  return candidates.filter(
    product =>
      product.active && rules.some(rule => isRuleProduct(rule, rim, product)),
  );
}

function isRuleProduct(rule: FitmentRule, rim: Rim, product: Product): boolean {
  if (rule.productIds.length > 0) {
    return rule.productIds.includes(product.id);
  }
  if (product.category === 'clip') {
    return (
      product.clipStyleCode === rule.clipStyleCode &&
      isSuitableForRim(product, rim)
    );
  }
  return rule.tapeRecommended && isUniversalAdhesive(product);
}

export interface ProductGroup {
  category: ProductCategory;
  products: Product[];
}

/** Groups `products` by weight type, each group from the lightest size up. */
export function groupProducts(products: readonly Product[]): ProductGroup[] {
  return CATEGORY_ORDER.map(category => ({
    category,
    products: products
      .filter(product => product.category === category)
      .sort(
        (left, right) =>
          (left.weightGrams ?? 0) - (right.weightGrams ?? 0) ||
          left.partNumber.localeCompare(right.partNumber),
      ),
  })).filter(group => group.products.length > 0);
}
