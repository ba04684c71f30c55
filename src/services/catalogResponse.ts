/**
 * Validates catalog responses. Unknown fields are dropped. An unknown enum
 * value becomes the value that claims the least, so that a newer server never
 * makes this build show a wrong part.
 */
import * as v from 'valibot';

import type {
  CatalogChanges,
  CatalogVersion,
  FitmentRule,
  RimType,
} from '../domain/catalog';
import type { components } from './api.generated';

const integer = v.pipe(v.number(), v.integer());
const strings = v.array(v.string());
const optionalText = v.optional(v.string());

function isRimType(value: string): value is RimType {
  return value === 'steel' || value === 'alloy' || value === 'any';
}

/** Accepts any string and outputs `fallback` for one that is not in `options`. */
function createOpenEnum<const Option extends string, const Fallback>(
  options: Option[],
  fallback: Fallback,
) {
  return v.pipe(
    v.string(),
    v.transform(value => options.find(option => option === value) ?? fallback),
  );
}

const versionSchema = v.object({ version: integer, revisionId: v.string() });

const productSchema = v.object({
  id: v.string(),
  partNumber: v.string(),
  barcodes: strings,
  line: createOpenEnum(['lineA', 'lineB'], undefined),
  category: createOpenEnum(['clip', 'adhesive', 'tool'], 'other'),
  name: v.string(),
  description: v.string(),
  material: createOpenEnum(['zinc', 'steel', 'lead', 'n/a'], undefined),
  weightGrams: v.optional(v.number()),
  nominalUnit: v.optional(createOpenEnum(['g', 'oz'], undefined)),
  boxQty: integer,
  rimTypes: v.pipe(
    strings,
    v.transform(rimTypes => rimTypes.filter(isRimType)),
  ),
  clipStyleCode: optionalText,
  series: optionalText,
  imageUrl: optionalText,
  articleIds: strings,
  active: v.boolean(),
  updatedAt: v.string(),
});

const fitmentRuleSchema = v.object({
  id: v.string(),
  make: v.string(),
  model: v.string(),
  yearFrom: integer,
  yearTo: integer,
  trim: optionalText,
  rimType: v.string(),
  clipStyleCode: v.string(),
  tapeRecommended: v.boolean(),
  productIds: strings,
  note: v.string(),
});

const changesSchema = v.object({
  ...versionSchema.entries,
  isSnapshot: v.boolean(),
  manufacturer: v.object({
    name: v.string(),
    lineAName: v.string(),
    lineBName: v.string(),
  }),
  clipStyles: v.array(
    v.object({
      code: v.string(),
      name: v.string(),
      description: v.string(),
      imageUrl: optionalText,
    }),
  ),
  products: v.array(productSchema),
  fitmentRules: v.array(fitmentRuleSchema),
  articles: v.array(
    v.object({
      id: v.string(),
      kind: createOpenEnum(['policy'], 'article'),
      title: v.string(),
      bodyRich: v.string(),
      tags: strings,
      updatedAt: v.string(),
    }),
  ),
  contacts: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      region: v.string(),
      email: optionalText,
      phone: optionalText,
    }),
  ),
  deleted: v.object({
    clipStyleCodes: strings,
    productIds: strings,
    fitmentRuleIds: strings,
    articleIds: strings,
    contactIds: strings,
  }),
});

/** The compiler checks that the schema accepts what openapi.yaml describes. */
type AcceptedResponse<Body extends v.InferInput<typeof changesSchema>> = Body;
export type CatalogResponse = AcceptedResponse<
  components['schemas']['CatalogChanges']
>;

export function parseCatalogVersion(body: unknown): CatalogVersion {
  return v.parse(versionSchema, body);
}

/** Throws a ValiError when `body` is not a CatalogChanges response. */
export function parseCatalogChanges(body: unknown): CatalogChanges {
  const changes = v.parse(changesSchema, body, { abortEarly: true });
  const { fitmentRules, deleted } = changes;
  // A rule for an unknown rim type must also remove its earlier version.
  const unusableRuleIds = fitmentRules
    .filter(rule => !isRimType(rule.rimType))
    .map(rule => rule.id);
  return {
    ...changes,
    fitmentRules: fitmentRules.filter((rule): rule is FitmentRule =>
      isRimType(rule.rimType),
    ),
    deleted: {
      ...deleted,
      fitmentRuleIds: deleted.fitmentRuleIds.concat(unusableRuleIds),
    },
  };
}
