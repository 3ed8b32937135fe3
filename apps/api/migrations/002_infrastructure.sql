-- Up Migration

-- The layout that rate-limiter-flexible expects.
CREATE UNLOGGED TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);

-- Holds Socket.IO events that exceed the payload limit of NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
    id bigserial PRIMARY KEY,
    created_at timestamptz DEFAULT now(),
    payload bytea
);
