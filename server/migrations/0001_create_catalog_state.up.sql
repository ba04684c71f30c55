-- One row. Every write locks it first, so version order equals commit order.
CREATE TABLE catalog_state (
  id TINYINT NOT NULL PRIMARY KEY,
  version BIGINT NOT NULL,
  manufacturer_name VARCHAR(100) NOT NULL,
  line_a_name VARCHAR(100) NOT NULL,
  line_b_name VARCHAR(100) NOT NULL,
  manufacturer_version BIGINT NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
