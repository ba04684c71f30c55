CREATE TABLE fitment_rule_products (
  rule_id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL,
  position SMALLINT NOT NULL,
  product_id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (rule_id, position),
  CONSTRAINT fitment_rule_products_rule FOREIGN KEY (rule_id) REFERENCES fitment_rules (id) ON DELETE CASCADE,
  CONSTRAINT fitment_rule_products_product FOREIGN KEY (product_id) REFERENCES products (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
