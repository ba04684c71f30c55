INSERT INTO catalog_revisions (version, revision_id, editor, summary, created_at)
VALUES (1, LEFT(SHA2(CONCAT(UUID(), RAND()), 256), 32), 'Rimwise', 'Created the catalog', UTC_TIMESTAMP());
