CREATE TABLE support_requests (
  number bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (START 10001),
  -- NULL for a request sent while signed out, whose name and email are unverified.
  user_id uuid REFERENCES users,
  name text NOT NULL,
  email text NOT NULL,
  order_number text,
  message text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
