-- password_hash is empty until an invited editor chooses a password.
CREATE TABLE editors (
  id BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  email VARCHAR(254) NOT NULL UNIQUE,
  password_hash VARCHAR(100) NOT NULL,
  is_deactivated BOOLEAN NOT NULL DEFAULT FALSE,
  last_sign_in_at DATETIME(6) NULL,
  delivery_status VARCHAR(10) NOT NULL DEFAULT '',
  delivery_at DATETIME(6) NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
