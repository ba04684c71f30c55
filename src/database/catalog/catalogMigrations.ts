/**
 * Append only. A migration that adds a field or an enum value also runs
 * `UPDATE catalog_status SET version = 0, revision_id = ''`, so that the next
 * sync downloads a snapshot with the values that earlier builds discarded.
 */
export const catalogMigrations = [
  `
  CREATE TABLE catalog_status (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version INTEGER NOT NULL,
    revision_id TEXT NOT NULL,
    last_sync_at TEXT NOT NULL,
    manufacturer_name TEXT NOT NULL,
    line_a_name TEXT NOT NULL,
    line_b_name TEXT NOT NULL
  );

  CREATE TABLE clip_styles (
    code TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    image_url TEXT
  );

  -- record is the Product as JSON; the other columns serve lookups.
  CREATE TABLE products (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    part_number TEXT NOT NULL COLLATE NOCASE,
    part_key TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    category TEXT NOT NULL,
    clip_style_code TEXT,
    series TEXT,
    is_universal_adhesive INTEGER NOT NULL,
    active INTEGER NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX products_by_part_key ON products (part_key);
  CREATE INDEX products_by_clip_style ON products (clip_style_code) WHERE active;
  CREATE INDEX products_by_series ON products (series) WHERE active;
  CREATE INDEX products_universal_adhesives ON products (sort_key)
    WHERE active AND is_universal_adhesive;
  -- Lets search sort its matches without reading their records.
  CREATE INDEX products_sort_keys ON products (row_id, sort_key);

  CREATE TABLE product_barcodes (
    barcode TEXT PRIMARY KEY,
    product_row_id INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX product_barcodes_by_product ON product_barcodes (product_row_id);

  -- One row per active product; rowid is products.row_id. See searchTokens.ts.
  CREATE VIRTUAL TABLE product_search USING fts5 (
    tokens,
    content = '',
    contentless_delete = 1,
    detail = none,
    prefix = '1 2 3',
    tokenize = "ascii tokenchars '.:#'"
  );

  -- make_key and model_key come from toVehicleKey; product_ids is a JSON array.
  CREATE TABLE fitment_rules (
    id TEXT PRIMARY KEY,
    make TEXT NOT NULL,
    model TEXT NOT NULL,
    make_key TEXT NOT NULL,
    model_key TEXT NOT NULL,
    year_from INTEGER NOT NULL,
    year_to INTEGER NOT NULL,
    trim TEXT,
    rim_type TEXT NOT NULL,
    clip_style_code TEXT NOT NULL,
    tape_recommended INTEGER NOT NULL,
    product_ids TEXT NOT NULL,
    note TEXT NOT NULL
  );
  CREATE INDEX fitment_rules_by_vehicle
    ON fitment_rules (make_key, model_key, year_from, year_to);
  CREATE INDEX fitment_rules_by_year
    ON fitment_rules (year_from, year_to, make_key, make);
  CREATE INDEX fitment_rules_by_clip_style
    ON fitment_rules (clip_style_code, make_key, model_key);

  -- tags and image_urls are JSON arrays. search_text is the splitWords output
  -- of title, tags and plain_text, with a space before each word.
  CREATE TABLE articles (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    tags TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    image_urls TEXT NOT NULL,
    search_text TEXT NOT NULL,
    plain_text TEXT NOT NULL,
    body_rich TEXT NOT NULL
  );
  CREATE INDEX articles_with_images ON articles (image_urls)
    WHERE image_urls <> '[]';

  -- search_text covers name, region, email and phone, in the articles' format.
  CREATE TABLE contacts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    region TEXT NOT NULL,
    email TEXT,
    phone TEXT,
    search_text TEXT NOT NULL
  )`,
];
