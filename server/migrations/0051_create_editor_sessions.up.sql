-- A session's JWT is accepted only while its row exists.
CREATE TABLE editor_sessions (
  secret_hash BINARY(32) NOT NULL PRIMARY KEY,
  editor_id BIGINT NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  FOREIGN KEY (editor_id) REFERENCES editors (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
