-- One row: the `catalog_state.version` from which `catalog_images` was last built.
CREATE TABLE image_index_state (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  catalog_version integer NOT NULL DEFAULT 0
);
INSERT INTO image_index_state DEFAULT VALUES;

-- One row for each distinct image of an active product, with a sample of the products that use it.
CREATE TABLE catalog_images (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  image_key text COLLATE "C" NOT NULL UNIQUE,
  product_ids integer[] NOT NULL
);

-- Signed 8-bit vectors. They are comparable only within one `encoder_id`.
CREATE TABLE image_vectors (
  id bigint GENERATED ALWAYS AS IDENTITY,
  encoder_id text COLLATE "C" NOT NULL,
  image_id integer NOT NULL REFERENCES catalog_images ON DELETE CASCADE,
  vector bytea NOT NULL,
  PRIMARY KEY (encoder_id, id),
  UNIQUE (image_id, encoder_id)
);

CREATE TABLE image_queries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- NULL after the retention job has deleted the file.
  photo_key text,
  result_skus text[] NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX image_queries_with_photo ON image_queries (created_at) WHERE photo_key IS NOT NULL;
