CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    location_postmark boolean NOT NULL DEFAULT false,
    onboarding_done boolean NOT NULL DEFAULT false
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

-- Every *_digest column holds an HMAC, so a database dump reveals neither codes nor the
-- addresses of people who never signed in.
CREATE TABLE login_codes (
    email_digest bytea PRIMARY KEY,
    code_digest bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE authorization_codes (
    code_digest bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    redirect_uri text NOT NULL,
    code_challenge text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX authorization_codes_session_id ON authorization_codes (session_id);

CREATE TABLE rate_limit_windows (
    subject_digest bytea PRIMARY KEY,
    event_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TYPE product_id AS ENUM ('yearly', 'weekly');

CREATE TABLE memberships (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    product_id product_id NOT NULL,
    is_trial boolean NOT NULL,
    has_used_trial boolean NOT NULL,
    expires_at timestamptz NOT NULL
);
