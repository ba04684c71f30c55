CREATE TABLE product_barcodes (
  product_id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL,
  position SMALLINT NOT NULL,
  barcode VARCHAR(64) COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (product_id, position),
  UNIQUE KEY product_barcodes_barcode (barcode),
  CONSTRAINT product_barcodes_product FOREIGN KEY (product_id) REFERENCES products (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
