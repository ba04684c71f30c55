-- result is the JSON of the last finished run's summary.
CREATE TABLE import_jobs (
  id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL PRIMARY KEY,
  subject VARCHAR(16) NOT NULL,
  file_name VARCHAR(200) NOT NULL,
  encoding VARCHAR(16) NOT NULL,
  run INT NOT NULL,
  state VARCHAR(16) NOT NULL,
  progress_percent TINYINT NOT NULL,
  result LONGTEXT NOT NULL,
  heartbeat_at DATETIME NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
