-- A job's file and the lists of its preview, in chunks that stay below max_allowed_packet. There is no foreign key,
-- because its shared lock on the job would block the heartbeat while chunks are inserted.
CREATE TABLE import_job_chunks (
  job_id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL,
  run INT NOT NULL,
  list_name VARCHAR(16) NOT NULL,
  position INT NOT NULL,
  content MEDIUMBLOB NOT NULL,
  PRIMARY KEY (job_id, run, list_name, position)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
