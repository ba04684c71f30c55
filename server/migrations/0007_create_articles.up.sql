CREATE TABLE articles (
  id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL PRIMARY KEY,
  kind VARCHAR(16) NOT NULL,
  title VARCHAR(200) NOT NULL,
  body_markdown MEDIUMTEXT NOT NULL,
  video_url VARCHAR(1000) NOT NULL,
  body_rich MEDIUMTEXT NOT NULL,
  updated_at DATETIME NOT NULL,
  version BIGINT NOT NULL,
  KEY articles_version (version)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
