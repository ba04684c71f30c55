-- The hashed tokens of invitation and password reset links.
CREATE TABLE editor_tokens (
  secret_hash BINARY(32) NOT NULL PRIMARY KEY,
  editor_id BIGINT NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  FOREIGN KEY (editor_id) REFERENCES editors (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
