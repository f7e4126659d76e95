-- The search index. Every table here except search_shorthand and recent_searches is derived from
-- the catalog, and `npm run admin -- rebuild-search-index` recreates it.
CREATE TABLE search_state (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  format_version integer NOT NULL DEFAULT 0,
  -- Products with a higher id are not indexed yet.
  last_indexed_id integer NOT NULL DEFAULT 0
);
INSERT INTO search_state DEFAULT VALUES;

-- The product ids for one key within one range of ids, as a portable Roaring bitmap.
CREATE TABLE search_postings (
  key text COLLATE "C" NOT NULL,
  segment integer NOT NULL,
  product_count integer NOT NULL,
  bitmap bytea NOT NULL,
  PRIMARY KEY (key, segment)
) WITH (toast_tuple_target = 8160);
ALTER TABLE search_postings ALTER bitmap SET STORAGE EXTERNAL;

-- One attribute of every product in a segment, as a typed array. Used for facets and sorting.
CREATE TABLE search_columns (
  segment integer NOT NULL,
  name text NOT NULL,
  revision uuid NOT NULL DEFAULT gen_random_uuid(),
  data bytea NOT NULL,
  PRIMARY KEY (segment, name)
);
ALTER TABLE search_columns ALTER data SET STORAGE EXTERNAL;

CREATE TABLE search_brands (
  id integer PRIMARY KEY,
  name text NOT NULL
);

-- The catalog's words (for spelling correction) and phrases (for suggestions).
CREATE TABLE search_vocabulary (
  kind text NOT NULL CHECK (kind IN ('word', 'phrase')),
  text text COLLATE "C" NOT NULL,
  product_count integer NOT NULL,
  PRIMARY KEY (kind, text)
);
CREATE INDEX search_vocabulary_unused ON search_vocabulary (kind) WHERE product_count = 0;

-- One row for each model that a repair part on sale fits.
CREATE TABLE search_repair_models (
  brand_id integer NOT NULL,
  product_id integer NOT NULL,
  model_key text COLLATE "C" NOT NULL,
  model text NOT NULL,
  PRIMARY KEY (brand_id, model_key, product_id) INCLUDE (model)
);
CREATE INDEX search_repair_models_by_key ON search_repair_models (model_key, brand_id)
  INCLUDE (product_id, model);

-- The fields of a product that determine its postings, as JSON.
CREATE FUNCTION build_search_document(product products) RETURNS json LANGUAGE sql STABLE AS $$
  SELECT json_build_object(
    'name', product.name,
    'mfrName', product.mfr_name,
    'categoryId', product.category_id,
    'isFeatured', product.featured_discount_pct > 0,
    'isRepairPart', product.is_repair_part,
    'compatibleModels', product.compatible_models,
    'specs', product.specs,
    'discontinued', product.discontinued
  )
$$;

-- Products updated since they were indexed. old_document is the indexed document, or NULL if only
-- the list price changed.
CREATE TABLE search_stale_products (
  product_id integer PRIMARY KEY,
  old_document json
);

CREATE FUNCTION mark_product_stale() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  repriced products := OLD;
BEGIN
  repriced.list_price_cents := NEW.list_price_cents;
  INSERT INTO search_stale_products AS stale
  VALUES (OLD.id, CASE WHEN repriced IS DISTINCT FROM NEW THEN build_search_document(OLD) END)
  ON CONFLICT (product_id)
    DO UPDATE SET old_document = coalesce(stale.old_document, excluded.old_document);
  RETURN NULL;
END $$;

CREATE TRIGGER products_mark_stale AFTER UPDATE ON products
  FOR EACH ROW EXECUTE FUNCTION mark_product_stale();

-- Products that ran out or came back since the last index update. The log is append-only, so it
-- adds no lock contention to orders. Before each search, a server process reads the rows of the
-- transactions that its previous snapshot did not see.
CREATE TABLE search_stock_changes (
  id bigint GENERATED ALWAYS AS IDENTITY,
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  product_id integer NOT NULL,
  is_in_stock boolean NOT NULL,
  PRIMARY KEY (transaction_id, id)
);

CREATE FUNCTION log_stock_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_stock_changes (product_id, is_in_stock) VALUES (NEW.product_id, NEW.qty > 0);
  RETURN NULL;
END $$;

CREATE TRIGGER stock_log_change AFTER UPDATE ON stock
  FOR EACH ROW WHEN ((OLD.qty > 0) <> (NEW.qty > 0)) EXECUTE FUNCTION log_stock_change();

CREATE TABLE recent_searches (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  query text NOT NULL,
  searched_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE UNIQUE INDEX recent_searches_by_user ON recent_searches (user_id, lower(query));

-- Abbreviations and synonyms. They are applied to queries, in both directions, so a change needs no
-- reindexing. One shorthand can have several expansions.
CREATE TABLE search_shorthand (
  shorthand text NOT NULL,
  expansion text NOT NULL,
  PRIMARY KEY (shorthand, expansion)
);

INSERT INTO search_shorthand
SELECT key, unnest(string_to_array(value, '|')) FROM json_each_text('{
  "ss": "stainless", "sst": "stainless", "cres": "stainless", "stl": "steel", "cs": "carbon steel",
  "hss": "high speed steel", "crs": "cold rolled steel", "hrs": "hot rolled steel",
  "ci": "cast iron", "mi": "malleable iron", "al": "aluminum", "alum": "aluminum",
  "aluminium": "aluminum", "brs": "brass", "brz": "bronze", "cu": "copper", "nyl": "nylon",
  "a2": "grade a2 stainless|304 stainless", "a4": "grade a4 stainless|316 stainless",
  "teflon": "ptfe", "nbr": "nitrile|buna n", "buna": "nitrile", "fkm": "viton",
  "pp": "polypropylene", "pu": "polyurethane", "plexiglass": "acrylic sheet",

  "galv": "galvanized", "hdg": "hot dip galvanized|hot dipped galvanized", "z": "zinc",
  "zn": "zinc", "zp": "zinc plated|zinc finish", "yz": "yellow zinc", "bo": "black oxide",
  "pln": "plain", "blk": "black", "wht": "white", "grn": "green", "yel": "yellow", "grey": "gray",

  "shcs": "socket head cap screw|socket cap screw|socket head screw",
  "bhcs": "button head cap screw|button socket cap screw",
  "bhscs": "button head socket cap screw|button socket cap screw|button head socket screw",
  "fhcs": "flat head cap screw|flat socket cap screw|flat head socket screw",
  "fhscs": "flat head socket cap screw|flat socket cap screw|flat head socket screw",
  "hcs": "hex cap screw|hex bolt", "hhcs": "hex head cap screw|hex cap screw|hex bolt",
  "hex bolt": "hex head cap screw", "sss": "socket set screw", "cp": "cup point",
  "ms": "machine screw", "phms": "pan head machine screw", "fhms": "flat head machine screw",
  "rhms": "round head machine screw", "sms": "sheet metal screw", "ws": "wood screw",
  "tek": "self drilling", "hwh": "hex washer head", "pph": "phillips pan head",
  "pfh": "phillips flat head", "fh": "flat head", "phil": "phillips", "soc": "socket",
  "skt": "socket", "scr": "screw", "hx": "hex", "fw": "flat washer", "lw": "lock washer",
  "wshr": "washer", "hn": "hex nut", "fhn": "finished hex nut", "nylock": "nylon insert",
  "nyloc": "nylon insert", "all thread": "threaded rod", "allthread": "threaded rod",
  "atr": "threaded rod", "lag bolt": "lag screw", "gr": "grade", "thd": "thread|threaded",
  "unc": "coarse", "nc": "coarse|normally closed", "unf": "fine", "nf": "fine",
  "csk": "countersunk",

  "npt": "national pipe thread|mnpt|fnpt|nptf|mpt|fpt", "mnpt": "male npt|mpt|mip",
  "fnpt": "female npt|fpt|fip", "mpt": "male pipe thread|male npt|mip",
  "fpt": "female pipe thread|female npt|fip", "ght": "garden hose thread", "sch": "schedule",
  "sched": "schedule", "ell": "elbow", "cplg": "coupling", "coupler": "coupling", "nip": "nipple",
  "vlv": "valve", "ftg": "fitting", "flg": "flange", "adaptor": "adapter",
  "prv": "pressure relief valve|pressure reducing valve", "qd": "quick disconnect",

  "gfi": "gfci", "gfci": "ground fault", "emt": "electrical metallic tubing", "bkr": "breaker",
  "recep": "receptacle", "receptacle": "outlet", "xfmr": "transformer", "mtr": "motor",
  "tefc": "totally enclosed fan cooled", "odp": "open drip proof", "ph": "phase|phillips|pan head",
  "vfd": "variable frequency drive", "zip tie": "cable tie", "li ion": "lithium ion",
  "ac": "air conditioner", "cfl": "compact fluorescent",

  "brg": "bearing", "hyd": "hydraulic", "cyl": "cylinder", "assy": "assembly", "adj": "adjustable",
  "hd": "heavy duty|head", "od": "outside diameter", "id": "inside diameter", "dia": "diameter",
  "lg": "long|length|large", "med": "medium", "sm": "small", "sq": "square", "rd": "round",
  "lh": "left hand", "rh": "right hand", "pk": "pack", "pc": "piece", "pcs": "piece",
  "allen wrench": "hex key", "allen key": "hex key", "crescent wrench": "adjustable wrench",
  "recip": "reciprocating", "hi vis": "high visibility", "moulding": "molding",
  "fridge": "refrigerator", "vac": "vacuum", "coax": "coaxial", "lp": "propane",
  "osb": "oriented strand board", "pt": "pressure treated", "ext": "exterior|extension",
  "elec": "electric|electrical", "temp": "temperature", "bath": "bathroom",

  "glue": "adhesive", "caulk": "sealant", "sealer": "sealant", "lube": "lubricant",
  "garbage": "trash|waste", "outside": "outdoor|exterior", "inside": "indoor|interior",
  "electrical": "electric", "wooden": "wood", "rectangle": "rectangular", "stove": "range",
  "sheetrock": "drywall", "drywall": "gypsum", "sawzall": "reciprocating saw",
  "shop vac": "wet dry vacuum", "weed eater": "string trimmer", "weed whacker": "string trimmer",
  "nail gun": "nailer", "staple gun": "stapler", "power washer": "pressure washer",
  "vise grip": "locking pliers", "box cutter": "utility knife", "spanner": "wrench",
  "zerk": "grease fitting", "snap ring": "retaining ring", "circlip": "retaining ring",
  "roll pin": "spring pin", "velcro": "hook and loop", "spigot": "hose bibb|sillcock",
  "smoke detector": "smoke alarm", "sandpaper": "sanding sheet", "hot water heater": "water heater",
  "one": "1|single", "two": "2", "three": "3", "four": "4"
}');

CREATE FUNCTION publish_shorthand_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalog_state SET version = version + 1;
  RETURN NULL;
END $$;

CREATE TRIGGER search_shorthand_publish AFTER INSERT OR UPDATE OR DELETE ON search_shorthand
  FOR EACH STATEMENT EXECUTE FUNCTION publish_shorthand_change();
