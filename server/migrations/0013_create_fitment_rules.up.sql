-- The *_key columns are the normalised names. fitment_rules_vehicle also covers the console's search and sort order.
CREATE TABLE fitment_rules (
  id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL PRIMARY KEY,
  make VARCHAR(100) NOT NULL,
  model VARCHAR(100) NOT NULL,
  trim_name VARCHAR(100) NOT NULL,
  make_key VARCHAR(100) COLLATE utf8mb4_bin NOT NULL,
  model_key VARCHAR(100) COLLATE utf8mb4_bin NOT NULL,
  trim_key VARCHAR(100) COLLATE utf8mb4_bin NOT NULL,
  year_from SMALLINT NOT NULL,
  year_to SMALLINT NOT NULL,
  rim_type VARCHAR(16) COLLATE utf8mb4_bin NOT NULL,
  clip_style_code VARCHAR(16) COLLATE utf8mb4_bin NOT NULL,
  tape_recommended BOOLEAN NOT NULL,
  note VARCHAR(1000) NOT NULL,
  version BIGINT NOT NULL,
  KEY fitment_rules_vehicle (make_key, model_key, year_from, year_to, trim_key, rim_type, clip_style_code),
  KEY fitment_rules_clip_style (clip_style_code, rim_type),
  KEY fitment_rules_version (version),
  CONSTRAINT fitment_rules_clip_style FOREIGN KEY (clip_style_code) REFERENCES clip_styles (code)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
