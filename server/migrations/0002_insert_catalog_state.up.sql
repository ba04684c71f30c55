INSERT INTO catalog_state (id, version, manufacturer_name, line_a_name, line_b_name, manufacturer_version)
VALUES (1, 1, '', 'Line A', 'Line B', 1);
