-- +goose Up

CREATE TABLE users (
    id                   uuid PRIMARY KEY,
    email                text NOT NULL UNIQUE,
    password_hash        text,
    email_verified_at    timestamptz,
    units                text NOT NULL,
    fraction_denominator integer NOT NULL,
    trial_ends_at        timestamptz,
    -- The latest version of any of the user's synced rows.
    head_version         bigint NOT NULL DEFAULT 0,
    -- SHA-256 of the id, by which a store purchase names its account.
    account_hash         text NOT NULL UNIQUE
        GENERATED ALWAYS AS (encode(sha256(id::text::bytea), 'hex')) STORED,
    created_at           timestamptz NOT NULL
);

CREATE TABLE sessions (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_from_magic_link boolean NOT NULL,
    created_at         timestamptz NOT NULL,
    expires_at         timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE magic_links (
    token_hash text PRIMARY KEY,
    email      text NOT NULL,
    expires_at timestamptz NOT NULL,
    used_at    timestamptz
);
CREATE INDEX ON magic_links (email);

-- Unlogged, because losing the counters in a crash only starts their windows again.
CREATE UNLOGGED TABLE rate_limits (
    key_hash       text PRIMARY KEY,
    request_count  integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);

CREATE TABLE subscriptions (
    store                 text NOT NULL,
    -- The App Store's originalTransactionId or Play's purchase token.
    purchase_id           text NOT NULL,
    user_id               uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    replaces_purchase_id  text NOT NULL,
    product_id            text NOT NULL,
    plan                  text NOT NULL,
    status                text NOT NULL,
    is_free_period        boolean NOT NULL,
    is_sandbox            boolean NOT NULL,
    needs_acknowledgement boolean NOT NULL,
    period_ends_at        timestamptz NOT NULL,
    access_ends_at        timestamptz,
    fetched_at            timestamptz NOT NULL,
    PRIMARY KEY (store, purchase_id)
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (replaces_purchase_id);

CREATE TABLE audio_clips (
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                 uuid NOT NULL,
    content_type       text NOT NULL,
    byte_count         bigint NOT NULL,
    unreferenced_since timestamptz,
    PRIMARY KEY (user_id, id)
);

-- Synced tables have no foreign keys between them, because rows arrive in any order.

CREATE TABLE clients (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    version    bigint NOT NULL,
    name       text NOT NULL,
    phone      text,
    email      text,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON clients (user_id, version);

CREATE TABLE jobs (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id           uuid NOT NULL,
    version      bigint NOT NULL,
    client_id    uuid,
    name         text NOT NULL,
    site_address text,
    status       text NOT NULL,
    notes        text NOT NULL,
    updated_at   timestamptz NOT NULL,
    deleted_at   timestamptz,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON jobs (user_id, version);

-- Opaque values are json, not jsonb: they are returned far more often than they are queried.
CREATE TABLE calculations (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id              uuid NOT NULL,
    version         bigint NOT NULL,
    job_id          uuid,
    kind            text NOT NULL,
    title           text NOT NULL,
    inputs          json NOT NULL,
    results         json NOT NULL,
    units_at_save   text NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    deleted_at      timestamptz,
    json_byte_count integer NOT NULL
        GENERATED ALWAYS AS (octet_length(inputs::text) + octet_length(results::text)) STORED,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON calculations (user_id, version);

CREATE TABLE time_entries (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id            uuid NOT NULL,
    version       bigint NOT NULL,
    job_id        uuid NOT NULL,
    date          date NOT NULL,
    start_at      timestamptz,
    end_at        timestamptz,
    minutes       integer NOT NULL,
    break_minutes integer NOT NULL,
    task          text NOT NULL,
    running       boolean NOT NULL,
    updated_at    timestamptz NOT NULL,
    deleted_at    timestamptz,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON time_entries (user_id, version);
CREATE INDEX ON time_entries (user_id) WHERE running AND deleted_at IS NULL;

CREATE TABLE conflicts (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id              uuid NOT NULL,
    version         bigint NOT NULL,
    table_name      text NOT NULL,
    row_id          uuid NOT NULL,
    job_id          uuid,
    reason          text NOT NULL,
    losing_values   json NOT NULL,
    updated_at      timestamptz NOT NULL,
    deleted_at      timestamptz,
    json_byte_count integer NOT NULL
        GENERATED ALWAYS AS (octet_length(losing_values::text)) STORED,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON conflicts (user_id, version);

-- A trigger replaces the foreign key, whose check would double the cost of each insert. A push
-- holds its user's row lock, so the user exists.
CREATE TABLE applied_mutations (
    user_id     uuid NOT NULL,
    mutation_id uuid NOT NULL,
    PRIMARY KEY (user_id, mutation_id)
);

-- +goose StatementBegin
CREATE FUNCTION delete_applied_mutations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM applied_mutations WHERE user_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER delete_applied_mutations AFTER DELETE ON users
    FOR EACH ROW EXECUTE FUNCTION delete_applied_mutations();

-- Every head version that a push has returned. One that is missing reveals a restored backup.
CREATE TABLE head_versions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    version bigint NOT NULL,
    PRIMARY KEY (user_id, version)
);

-- The form of JavaScript's toISOString.
CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text
    LANGUAGE sql STABLE
    RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Every synced row in its wire format. payload_byte_count estimates the size of the unbounded
-- fields without reading them, so that a pull can size its page first.
CREATE VIEW sync_rows AS
    SELECT user_id, 'clients' AS table_name, id, version, 0 AS payload_byte_count,
        json_build_object(
            'id', id, 'name', name, 'phone', phone, 'email', email,
            'updatedAt', format_timestamp(updated_at), 'deletedAt', format_timestamp(deleted_at)
        ) AS payload
    FROM clients
    UNION ALL
    SELECT user_id, 'jobs', id, version, octet_length(notes),
        json_build_object(
            'id', id, 'clientId', client_id, 'name', name, 'siteAddress', site_address,
            'status', status, 'notes', notes,
            'updatedAt', format_timestamp(updated_at), 'deletedAt', format_timestamp(deleted_at)
        )
    FROM jobs
    UNION ALL
    SELECT user_id, 'calculations', id, version, json_byte_count,
        json_build_object(
            'id', id, 'jobId', job_id, 'kind', kind, 'title', title, 'inputs', inputs,
            'results', results, 'unitsAtSave', units_at_save,
            'createdAt', format_timestamp(created_at),
            'updatedAt', format_timestamp(updated_at), 'deletedAt', format_timestamp(deleted_at)
        )
    FROM calculations
    UNION ALL
    SELECT user_id, 'time_entries', id, version, 0,
        json_build_object(
            'id', id, 'jobId', job_id, 'date', date,
            'startAt', format_timestamp(start_at), 'endAt', format_timestamp(end_at),
            'minutes', minutes, 'breakMinutes', break_minutes, 'task', task, 'running', running,
            'updatedAt', format_timestamp(updated_at), 'deletedAt', format_timestamp(deleted_at)
        )
    FROM time_entries
    UNION ALL
    SELECT user_id, 'conflicts', id, version, json_byte_count,
        json_build_object(
            'id', id, 'table', table_name, 'rowId', row_id, 'jobId', job_id, 'reason', reason,
            'losingValues', losing_values,
            'updatedAt', format_timestamp(updated_at), 'deletedAt', format_timestamp(deleted_at)
        )
    FROM conflicts;

-- +goose Down

DROP VIEW sync_rows;
DROP TABLE head_versions, applied_mutations, conflicts, time_entries, calculations, jobs, clients,
    audio_clips, subscriptions, rate_limits, magic_links, sessions, users;
DROP FUNCTION format_timestamp, delete_applied_mutations;
