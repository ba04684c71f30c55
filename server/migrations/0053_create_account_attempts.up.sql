-- Rate limit counters. key_hash covers an action and an email, which need not have an account.
CREATE TABLE account_attempts (
  key_hash BINARY(32) NOT NULL PRIMARY KEY,
  attempt_count INT NOT NULL,
  expires_at DATETIME(6) NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
