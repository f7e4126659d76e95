CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_name text NOT NULL CHECK (company_name <> ''),
  terms_enabled boolean NOT NULL DEFAULT false,
  po_required boolean NOT NULL DEFAULT false,
  default_address_id uuid,
  -- Rises when something of the account's that carts show changes, so that polls notice.
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts,
  label text NOT NULL,
  line1 text NOT NULL,
  line2 text,
  city text NOT NULL,
  region text NOT NULL,
  postal_code text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX addresses_account ON addresses (account_id, created_at);

ALTER TABLE accounts ADD FOREIGN KEY (default_address_id) REFERENCES addresses ON DELETE SET NULL;
CREATE INDEX accounts_default_address ON accounts (default_address_id);

CREATE FUNCTION raise_account_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE accounts SET revision = revision + 1 WHERE id = coalesce(NEW.account_id, OLD.account_id);
  RETURN NULL;
END $$;
CREATE TRIGGER addresses_changed AFTER INSERT OR UPDATE OR DELETE ON addresses
  FOR EACH ROW EXECUTE FUNCTION raise_account_revision();

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts,
  role text NOT NULL CHECK (role IN ('buyer', 'admin')),
  name text NOT NULL,
  email text NOT NULL,
  password_hash text,
  notify_quotes boolean NOT NULL DEFAULT true,
  notify_orders boolean NOT NULL DEFAULT true,
  default_scan_mode text NOT NULL DEFAULT 'bin' CHECK (default_scan_mode IN ('bin', 'catalog')),
  default_address_id uuid REFERENCES addresses ON DELETE SET NULL,
  -- True until the invitation is accepted. An invited user cannot sign in.
  is_invited boolean NOT NULL DEFAULT false,
  -- A removed member's row stays, because orders and quotes name it.
  removed_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
-- Invitations are exempt from global uniqueness, so inviting an email neither reserves it nor
-- reveals that another account uses it.
CREATE UNIQUE INDEX users_email ON users (lower(email)) WHERE removed_at IS NULL AND NOT is_invited;
CREATE UNIQUE INDEX users_email_account ON users (lower(email), account_id) WHERE removed_at IS NULL;
CREATE INDEX users_account ON users (account_id);
CREATE INDEX users_default_address ON users (default_address_id) WHERE default_address_id IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  refreshed_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  -- One more than the generation of the token that was exchanged for this one.
  generation integer NOT NULL,
  superseded_at timestamptz
);
CREATE INDEX refresh_tokens_session ON refresh_tokens (session_id, superseded_at);

CREATE TABLE sign_in_codes (
  user_id uuid NOT NULL REFERENCES users,
  code_hash bytea NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('magic_link', 'password_reset', 'invitation')),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, code_hash)
);

-- The layout that rate-limiter-flexible requires. `expire` is in milliseconds since the epoch.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Written on every request. Unlogged, so that no request waits for the disk on its account.
CREATE UNLOGGED TABLE request_counts (
  user_id uuid PRIMARY KEY,
  window_ends_at timestamptz NOT NULL,
  requests integer NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE next_day_zip_prefixes (prefix text PRIMARY KEY CHECK (prefix ~ '^[0-9]{1,5}$'));

-- The contiguous US: not Puerto Rico and the Virgin Islands (006-009), military mail (090-099, 340,
-- 962-966), Hawaii and the Pacific (967-969) or Alaska (995-999).
INSERT INTO next_day_zip_prefixes
SELECT to_char(n, 'FM000') FROM generate_series(5, 994) n
WHERE n NOT BETWEEN 6 AND 9 AND n NOT BETWEEN 90 AND 99 AND n <> 340 AND n NOT BETWEEN 962 AND 969;

CREATE FUNCTION next_day_eligible(zip text) RETURNS boolean LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM next_day_zip_prefixes
    WHERE prefix IN (left(zip, 1), left(zip, 2), left(zip, 3), left(zip, 4), left(zip, 5))
  );
END $$;
