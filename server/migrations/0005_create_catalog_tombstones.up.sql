CREATE TABLE catalog_tombstones (
  kind VARCHAR(16) COLLATE utf8mb4_bin NOT NULL,
  record_id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (kind, record_id),
  KEY catalog_tombstones_version (version)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
