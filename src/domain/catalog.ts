export type ProductLine = 'lineA' | 'lineB';
export type ProductCategory = 'clip' | 'adhesive' | 'tool' | 'other';
export type Material = 'zinc' | 'steel' | 'lead' | 'n/a';
export type RimType = 'steel' | 'alloy' | 'any';
export type WeightUnit = 'g' | 'oz';

export const CATEGORY_ORDER: readonly ProductCategory[] = [
  'clip',
  'adhesive',
  'tool',
  'other',
];

export interface Product {
  id: string;
  partNumber: string;
  barcodes: string[];
  /** Absent when the server names a line that this build does not know. */
  line?: ProductLine;
  category: ProductCategory;
  name: string;
  description: string;
  /** Absent when the server names a material that this build does not know. */
  material?: Material;
  /** For an adhesive weight, the weight of one segment. */
  weightGrams?: number;
  /** The unit stamped on the weight. */
  nominalUnit?: WeightUnit;
  boxQty: number;
  rimTypes: RimType[];
  clipStyleCode?: string;
  /** The display name that the sizes of one product share. */
  series?: string;
  imageUrl?: string;
  articleIds: string[];
  active: boolean;
  updatedAt: string;
}

export interface FitmentRule {
  id: string;
  make: string;
  model: string;
  yearFrom: number;
  yearTo: number;
  trim?: string;
  rimType: RimType;
  clipStyleCode: string;
  tapeRecommended: boolean;
  productIds: string[];
  note: string;
}

export interface ClipStyle {
  code: string;
  name: string;
  description: string;
  imageUrl?: string;
}

export type ArticleKind = 'article' | 'policy';

export interface Article {
  id: string;
  kind: ArticleKind;
  title: string;
  bodyRich: string;
  tags: string[];
  updatedAt: string;
}

export interface Contact {
  id: string;
  name: string;
  region: string;
  email?: string;
  phone?: string;
}

export interface Manufacturer {
  name: string;
  lineAName: string;
  lineBName: string;
}

export interface CatalogVersion {
  version: number;
  /** Distinguishes equal version numbers of different server histories. */
  revisionId: string;
}

export interface CatalogStatus extends CatalogVersion {
  lastSyncAt: string;
  manufacturer: Manufacturer;
}

export interface CatalogChanges extends CatalogVersion {
  /** When true, the records replace the whole catalog. */
  isSnapshot: boolean;
  manufacturer: Manufacturer;
  clipStyles: ClipStyle[];
  products: Product[];
  fitmentRules: FitmentRule[];
  articles: Article[];
  contacts: Contact[];
  deleted: {
    clipStyleCodes: string[];
    productIds: string[];
    fitmentRuleIds: string[];
    articleIds: string[];
    contactIds: string[];
  };
}

export function isSameVersion(
  first: CatalogVersion,
  second: CatalogVersion,
): boolean {
  return (
    first.version === second.version && first.revisionId === second.revisionId
  );
}

export function getLineName(
  manufacturer: Manufacturer,
  line: ProductLine,
): string {
  return line === 'lineA' ? manufacturer.lineAName : manufacturer.lineBName;
}
