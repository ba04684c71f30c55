/**
 * Append only: phones hold data at every released version.
 * An order or a saved list never changes its lines, so they are one JSON value.
 */
export const userMigrations: readonly string[] = [
  `
  CREATE TABLE pad_lines (
    id TEXT PRIMARY KEY,
    sequence_number INTEGER NOT NULL,
    product_id TEXT UNIQUE,
    part_number TEXT NOT NULL,
    name TEXT NOT NULL,
    quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 999),
    note TEXT NOT NULL,
    added_by TEXT NOT NULL,
    added_at TEXT NOT NULL
  );

  CREATE TABLE pad_header_entries (
    field TEXT PRIMARY KEY,
    value TEXT NOT NULL,
    is_sent INTEGER NOT NULL
  );

  CREATE TABLE orders (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('pending', 'sent')),
    sent_at TEXT NOT NULL,
    shop_name TEXT NOT NULL,
    account_number TEXT NOT NULL,
    po_reference TEXT NOT NULL,
    recipient_email TEXT NOT NULL,
    lines_json TEXT NOT NULL
  );
  CREATE INDEX orders_by_status ON orders (status, sent_at, id);

  CREATE TABLE saved_lists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    items_json TEXT NOT NULL
  );
  CREATE INDEX saved_lists_by_creation ON saved_lists (created_at);

  CREATE TABLE recent_vehicles (
    id TEXT PRIMARY KEY,
    vehicle_key TEXT NOT NULL UNIQUE,
    vin TEXT,
    year INTEGER NOT NULL,
    make TEXT NOT NULL,
    model TEXT NOT NULL,
    trim TEXT,
    source TEXT NOT NULL,
    looked_up_at TEXT NOT NULL
  )`,
];
