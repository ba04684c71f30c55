CREATE TABLE catalog_revisions (
  version BIGINT NOT NULL PRIMARY KEY,
  revision_id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL,
  editor VARCHAR(255) NOT NULL,
  summary VARCHAR(500) NOT NULL,
  created_at DATETIME NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
