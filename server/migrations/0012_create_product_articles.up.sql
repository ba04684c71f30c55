CREATE TABLE product_articles (
  product_id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL,
  position SMALLINT NOT NULL,
  article_id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (product_id, position),
  CONSTRAINT product_articles_product FOREIGN KEY (product_id) REFERENCES products (id) ON DELETE CASCADE,
  CONSTRAINT product_articles_article FOREIGN KEY (article_id) REFERENCES articles (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
