import type { FitmentRule, Product } from '../../domain/catalog';
import {
  listClipStyleCodes,
  matchFitment,
  selectRuleProducts,
  type Fitment,
  type Rim,
} from '../../domain/fitment';
import {
  listDistinctNames,
  toVehicleKey,
  type Vehicle,
} from '../../domain/vehicle';
import type { Database } from '../Database';
import type { SqlExecutor, SqlValue } from '../sqlDriver';
import { selectProducts } from './productRepository';

interface FitmentRuleRow extends Omit<
  FitmentRule,
  'trim' | 'tapeRecommended' | 'productIds'
> {
  trim: string | null;
  tapeRecommended: number;
  productIds: string;
}

export interface FitmentResult {
  vehicle: Vehicle;
  fitment: Fitment;
  productsByRim: Record<Rim, Product[]>;
}

async function selectFitment(
  executor: SqlExecutor,
  vehicle: Vehicle,
): Promise<Fitment> {
  const rows = await executor.getAll<FitmentRuleRow>(
    `SELECT id, make, model, year_from AS yearFrom, year_to AS yearTo, trim,
       rim_type AS rimType, clip_style_code AS clipStyleCode,
       tape_recommended AS tapeRecommended, product_ids AS productIds, note
     FROM fitment_rules
     WHERE make_key = ? AND model_key = ? AND ? BETWEEN year_from AND year_to
     ORDER BY clip_style_code, id`,
    [toVehicleKey(vehicle.make), toVehicleKey(vehicle.model), vehicle.year],
  );
  const rules = rows.map(row => ({
    ...row,
    trim: row.trim ?? undefined,
    tapeRecommended: row.tapeRecommended === 1,
    productIds: JSON.parse(row.productIds) as string[],
  }));
  return matchFitment(vehicle, rules);
}

/** Reads only the products that `rules` can select, each set through its index. */
function selectCandidateProducts(
  executor: SqlExecutor,
  rules: FitmentRule[],
): Promise<Product[]> {
  const styleRules = rules.filter(rule => rule.productIds.length === 0);
  return selectProducts(
    executor,
    `SELECT record FROM products WHERE row_id IN (
       SELECT row_id FROM products WHERE id IN (SELECT value FROM json_each(?))
       UNION ALL SELECT row_id FROM products
         WHERE active AND clip_style_code IN (SELECT value FROM json_each(?))
       UNION ALL SELECT row_id FROM products
         WHERE ? AND active AND is_universal_adhesive)`,
    [
      JSON.stringify(rules.flatMap(rule => rule.productIds)),
      JSON.stringify(listClipStyleCodes(styleRules)),
      Number(styleRules.some(rule => rule.tapeRecommended)),
    ],
  );
}

/** The rules that apply to `vehicle`, without their products. */
export function getFitment(
  database: Database,
  vehicle: Vehicle,
): Promise<Fitment> {
  return database.read(executor => selectFitment(executor, vehicle));
}

/** The rules that apply to `vehicle` and their products, of one catalog version. */
export function getFitmentResult(
  database: Database,
  vehicle: Vehicle,
): Promise<FitmentResult> {
  return database.read(async executor => {
    const fitment = await selectFitment(executor, vehicle);
    const { steel, alloy } = fitment;
    const candidates = await selectCandidateProducts(executor, [
      ...steel.rules,
      ...alloy.rules,
    ]);
    return {
      vehicle,
      fitment,
      productsByRim: {
        steel: selectRuleProducts(steel.rules, 'steel', candidates),
        alloy: selectRuleProducts(alloy.rules, 'alloy', candidates),
      },
    };
  });
}

/** The model years that any rule covers, newest first. */
export async function listRuleYears(database: Database): Promise<number[]> {
  const rows = await database.read(executor =>
    executor.getAll<{ year: number }>(
      `WITH RECURSIVE years (year, year_to) AS (
         SELECT year_from, max(year_to) FROM fitment_rules GROUP BY year_from
         UNION SELECT year + 1, year_to FROM years WHERE year < year_to)
       SELECT DISTINCT year FROM years ORDER BY year DESC`,
    ),
  );
  return rows.map(row => row.year);
}

async function selectNames(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Promise<string[]> {
  const rows = await database.read(executor =>
    executor.getAll<{ name: string }>(sql, parameters),
  );
  return listDistinctNames(rows.map(row => row.name));
}

export function listRuleMakes(
  database: Database,
  year: number,
): Promise<string[]> {
  return selectNames(
    database,
    `SELECT DISTINCT make AS name FROM fitment_rules
     WHERE ? BETWEEN year_from AND year_to`,
    [year],
  );
}

export function listRuleModels(
  database: Database,
  year: number,
  make: string,
): Promise<string[]> {
  return selectNames(
    database,
    `SELECT DISTINCT model AS name FROM fitment_rules
     WHERE make_key = ? AND ? BETWEEN year_from AND year_to`,
    [toVehicleKey(make), year],
  );
}

export interface MakeModels {
  make: string;
  models: string[];
}

/** The makes and models that have a rule for a clip style, in any year. */
export async function listClipStyleModels(
  database: Database,
  clipStyleCode: string,
): Promise<MakeModels[]> {
  const rows = await database.read(executor =>
    executor.getAll<{ make: string; models: string }>(
      `SELECT min(make) AS make, json_group_array(DISTINCT model) AS models
       FROM fitment_rules WHERE clip_style_code = ?
       GROUP BY make_key ORDER BY make_key`,
      [clipStyleCode],
    ),
  );
  return rows.map(({ make, models }) => ({
    make,
    models: listDistinctNames(JSON.parse(models) as string[]),
  }));
}
