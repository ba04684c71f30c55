-- A database as the first release wrote it. Never edit this dump; add a migration instead.
SET NAMES utf8mb4;
SET foreign_key_checks = 0;
CREATE TABLE `account_attempts` (
  `key_hash` binary(32) NOT NULL,
  `attempt_count` int NOT NULL,
  `expires_at` datetime(6) NOT NULL,
  PRIMARY KEY (`key_hash`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `article_tags` (
  `article_id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `position` smallint NOT NULL,
  `tag` varchar(50) NOT NULL,
  PRIMARY KEY (`article_id`,`position`),
  CONSTRAINT `article_tags_article` FOREIGN KEY (`article_id`) REFERENCES `articles` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `article_tags` (`article_id`, `position`, `tag`) VALUES ('a1',0,'clips');
CREATE TABLE `articles` (
  `id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `kind` varchar(16) NOT NULL,
  `title` varchar(200) NOT NULL,
  `body_markdown` mediumtext NOT NULL,
  `video_url` varchar(1000) NOT NULL,
  `body_rich` mediumtext NOT NULL,
  `updated_at` datetime NOT NULL,
  `version` bigint NOT NULL,
  PRIMARY KEY (`id`),
  KEY `articles_version` (`version`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `articles` (`id`, `kind`, `title`, `body_markdown`, `video_url`, `body_rich`, `updated_at`, `version`) VALUES ('a1','article','Gauges','Text','','<p>Text</p>','2027-01-10 16:47:59',2);
CREATE TABLE `catalog_revisions` (
  `version` bigint NOT NULL,
  `revision_id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `editor` varchar(255) NOT NULL,
  `summary` varchar(500) NOT NULL,
  `created_at` datetime NOT NULL,
  PRIMARY KEY (`version`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `catalog_revisions` (`version`, `revision_id`, `editor`, `summary`, `created_at`) VALUES (1,'4f93c2befed0061795a70b880455dc0f','Rimwise','Created the catalog','2027-01-10 16:47:58'),
(2,'GFKGNBIADMF5DKPSZV6PVZWY76','editor@example.com','Changed manufacturer Exämple Weights, added clip style FN, added product PN-p1 (Weight p1), added fitment rule 2018–2022 Honda CR-V, alloy rims, added article “Gauges”, added 2 contacts','2027-01-10 16:47:59'),
(3,'YBZKHDDXS5J4LRZSEK2T7JISEO','editor@example.com','Deleted contact Former desk','2027-01-10 16:47:59');
CREATE TABLE `catalog_state` (
  `id` tinyint NOT NULL,
  `version` bigint NOT NULL,
  `manufacturer_name` varchar(100) NOT NULL,
  `line_a_name` varchar(100) NOT NULL,
  `line_b_name` varchar(100) NOT NULL,
  `manufacturer_version` bigint NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `catalog_state` (`id`, `version`, `manufacturer_name`, `line_a_name`, `line_b_name`, `manufacturer_version`) VALUES (1,3,'Exämple Weights','Apex','Forge',2);
CREATE TABLE `catalog_tombstones` (
  `kind` varchar(16) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `record_id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `version` bigint NOT NULL,
  PRIMARY KEY (`kind`,`record_id`),
  KEY `catalog_tombstones_version` (`version`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `catalog_tombstones` (`kind`, `record_id`, `version`) VALUES ('contact','deleted',3);
CREATE TABLE `clip_styles` (
  `code` varchar(16) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `name` varchar(100) NOT NULL,
  `description` text NOT NULL,
  `image_url` varchar(1000) NOT NULL,
  `version` bigint NOT NULL,
  PRIMARY KEY (`code`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `clip_styles` (`code`, `name`, `description`, `image_url`, `version`) VALUES ('FN','FN clip','','',2);
CREATE TABLE `contacts` (
  `id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `name` varchar(100) NOT NULL,
  `region` varchar(100) NOT NULL,
  `email` varchar(254) NOT NULL,
  `phone` varchar(40) NOT NULL,
  `version` bigint NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `contacts` (`id`, `name`, `region`, `email`, `phone`, `version`) VALUES ('c1','Order desk','','orders@example.com','',2);
CREATE TABLE `editor_sessions` (
  `secret_hash` binary(32) NOT NULL,
  `editor_id` bigint NOT NULL,
  `expires_at` datetime(6) NOT NULL,
  PRIMARY KEY (`secret_hash`),
  KEY `editor_id` (`editor_id`),
  CONSTRAINT `editor_sessions_ibfk_1` FOREIGN KEY (`editor_id`) REFERENCES `editors` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `editor_tokens` (
  `secret_hash` binary(32) NOT NULL,
  `editor_id` bigint NOT NULL,
  `expires_at` datetime(6) NOT NULL,
  PRIMARY KEY (`secret_hash`),
  KEY `editor_id` (`editor_id`),
  CONSTRAINT `editor_tokens_ibfk_1` FOREIGN KEY (`editor_id`) REFERENCES `editors` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `editors` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `email` varchar(254) NOT NULL,
  `password_hash` varchar(100) NOT NULL,
  `is_deactivated` tinyint(1) NOT NULL DEFAULT 0,
  `last_sign_in_at` datetime(6) DEFAULT NULL,
  `delivery_status` varchar(10) NOT NULL DEFAULT '',
  `delivery_at` datetime(6) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `email` (`email`)
) ENGINE=InnoDB AUTO_INCREMENT=2 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `editors` (`id`, `email`, `password_hash`, `is_deactivated`, `last_sign_in_at`, `delivery_status`, `delivery_at`) VALUES (1,'editor@example.com','',0,NULL,'',NULL);
CREATE TABLE `fitment_rule_products` (
  `rule_id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `position` smallint NOT NULL,
  `product_id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`rule_id`,`position`),
  KEY `fitment_rule_products_product` (`product_id`),
  CONSTRAINT `fitment_rule_products_product` FOREIGN KEY (`product_id`) REFERENCES `products` (`id`),
  CONSTRAINT `fitment_rule_products_rule` FOREIGN KEY (`rule_id`) REFERENCES `fitment_rules` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `fitment_rule_products` (`rule_id`, `position`, `product_id`) VALUES ('r1',0,'p1');
CREATE TABLE `fitment_rules` (
  `id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `make` varchar(100) NOT NULL,
  `model` varchar(100) NOT NULL,
  `trim_name` varchar(100) NOT NULL,
  `make_key` varchar(100) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `model_key` varchar(100) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `trim_key` varchar(100) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `year_from` smallint NOT NULL,
  `year_to` smallint NOT NULL,
  `rim_type` varchar(16) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `clip_style_code` varchar(16) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `tape_recommended` tinyint(1) NOT NULL,
  `note` varchar(1000) NOT NULL,
  `version` bigint NOT NULL,
  PRIMARY KEY (`id`),
  KEY `fitment_rules_vehicle` (`make_key`,`model_key`,`year_from`,`year_to`,`trim_key`,`rim_type`,`clip_style_code`),
  KEY `fitment_rules_version` (`version`),
  KEY `fitment_rules_clip_style` (`clip_style_code`,`rim_type`),
  CONSTRAINT `fitment_rules_clip_style` FOREIGN KEY (`clip_style_code`) REFERENCES `clip_styles` (`code`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `fitment_rules` (`id`, `make`, `model`, `trim_name`, `make_key`, `model_key`, `trim_key`, `year_from`, `year_to`, `rim_type`, `clip_style_code`, `tape_recommended`, `note`, `version`) VALUES ('r1','Honda','CR-V','','honda','crv','',2018,2022,'alloy','FN',0,'',2);
CREATE TABLE `import_job_chunks` (
  `job_id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `run` int NOT NULL,
  `list_name` varchar(16) NOT NULL,
  `position` int NOT NULL,
  `content` mediumblob NOT NULL,
  PRIMARY KEY (`job_id`,`run`,`list_name`,`position`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `import_jobs` (
  `id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `subject` varchar(16) NOT NULL,
  `file_name` varchar(200) NOT NULL,
  `encoding` varchar(16) NOT NULL,
  `run` int NOT NULL,
  `state` varchar(16) NOT NULL,
  `progress_percent` tinyint NOT NULL,
  `result` longtext NOT NULL,
  `heartbeat_at` datetime NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE `product_articles` (
  `product_id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `position` smallint NOT NULL,
  `article_id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`product_id`,`position`),
  KEY `product_articles_article` (`article_id`),
  CONSTRAINT `product_articles_article` FOREIGN KEY (`article_id`) REFERENCES `articles` (`id`),
  CONSTRAINT `product_articles_product` FOREIGN KEY (`product_id`) REFERENCES `products` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `product_articles` (`product_id`, `position`, `article_id`) VALUES ('p1',0,'a1');
CREATE TABLE `product_barcodes` (
  `product_id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `position` smallint NOT NULL,
  `barcode` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`product_id`,`position`),
  UNIQUE KEY `product_barcodes_barcode` (`barcode`),
  CONSTRAINT `product_barcodes_product` FOREIGN KEY (`product_id`) REFERENCES `products` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `product_barcodes` (`product_id`, `position`, `barcode`) VALUES ('p1',0,'00040000000129');
CREATE TABLE `products` (
  `id` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `part_number` varchar(64) NOT NULL,
  `part_number_key` varchar(64) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `line` varchar(16) NOT NULL,
  `category` varchar(16) NOT NULL,
  `name` varchar(200) NOT NULL,
  `description` text NOT NULL,
  `material` varchar(16) NOT NULL,
  `weight_grams` double DEFAULT NULL,
  `nominal_unit` varchar(2) NOT NULL,
  `box_qty` int NOT NULL,
  `rim_types` set('steel','alloy','any') NOT NULL,
  `clip_style_code` varchar(16) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `series` varchar(200) NOT NULL,
  `image_url` varchar(1000) NOT NULL,
  `active` tinyint(1) NOT NULL,
  `updated_at` datetime NOT NULL,
  `version` bigint NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `products_part_number` (`part_number_key`),
  KEY `products_fitment` (`clip_style_code`,`category`,`active`,`rim_types`),
  KEY `products_version` (`version`),
  CONSTRAINT `products_clip_style` FOREIGN KEY (`clip_style_code`) REFERENCES `clip_styles` (`code`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
INSERT INTO `products` (`id`, `part_number`, `part_number_key`, `line`, `category`, `name`, `description`, `material`, `weight_grams`, `nominal_unit`, `box_qty`, `rim_types`, `clip_style_code`, `series`, `image_url`, `active`, `updated_at`, `version`) VALUES ('p1','PN-p1','PN-P1','lineA','clip','Weight p1','','zinc',7.087375,'oz',25,'alloy','FN','','',1,'2027-01-10 16:47:59',2);
CREATE TABLE `schema_migrations` (
  `version` bigint NOT NULL,
  `dirty` tinyint(1) NOT NULL,
  PRIMARY KEY (`version`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_general_ci;
INSERT INTO `schema_migrations` (`version`, `dirty`) VALUES (71,0);
