/** Instants are bigint milliseconds since the Unix epoch, as in the sync protocol. */
export const accountsAndRecordsSql = `
  create table users (
    id uuid primary key,
    provider text not null,
    subject text not null,
    email text,
    apple_refresh_token text,
    version bigint not null default 0,
    -- The version of the latest write to each partition.
    partition_versions bigint[] not null default '{0,0,0,0}',
    checkpoint_id uuid not null default gen_random_uuid(),
    created_at bigint not null,
    unique (provider, subject)
  );

  -- Lets a device tell a deleted account from one that a restored backup lacks.
  create table deleted_users (id_hash bytea primary key);

  create table sessions (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    push_token text unique,
    created_at bigint not null,
    primary key (user_id, id)
  );

  create table checkpoints (
    user_id uuid not null references users on delete cascade,
    version bigint not null,
    id uuid not null,
    primary key (user_id, version)
  );

  create table mutation_results (
    user_id uuid not null,
    id uuid not null,
    rejection_reason text,
    primary key (user_id, id)
  );

  -- The schema that rate-limiter-flexible expects.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );

  create table profiles (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    version bigint not null,
    display_name text not null,
    default_currency char(3) not null,
    locale text not null,
    digest_time char(5) not null,
    time_zone text not null,
    payment_methods jsonb not null,
    created_at bigint not null,
    group_updated_at jsonb not null,
    primary key (user_id, id)
  );

  create table entitlements (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    version bigint not null,
    product text not null,
    is_active boolean not null,
    active_until bigint,
    primary key (user_id, id)
  );

  create table workspaces (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    version bigint not null,
    name text not null,
    is_personal boolean not null,
    created_at bigint not null,
    updated_at bigint not null,
    primary key (user_id, id)
  );

  create table items (
    user_id uuid not null,
    id uuid not null,
    version bigint not null,
    -- No foreign key: an item whose workspace is deleted or unknown belongs to Personal.
    workspace_id uuid not null,
    kind text not null,
    direction text not null,
    title text not null,
    person_name text not null,
    contact text,
    amount_minor_units bigint,
    currency char(3),
    item_description text,
    started_at date not null,
    promised_date date,
    notes text,
    is_sequence_enabled boolean not null,
    status text not null,
    snoozed_until date,
    resolved_at bigint,
    resolution text,
    created_at bigint not null,
    group_updated_at jsonb not null,
    primary key (user_id, id)
  );

  create table payments (
    user_id uuid not null,
    id uuid not null,
    version bigint not null,
    item_id uuid not null,
    amount_minor_units bigint not null,
    currency char(3) not null,
    note text,
    voided_at bigint,
    paid_at date not null,
    source text not null,
    primary key (user_id, id),
    foreign key (user_id, item_id) references items on delete cascade
  );

  create table amount_increases (
    user_id uuid not null,
    id uuid not null,
    version bigint not null,
    item_id uuid not null,
    amount_minor_units bigint not null,
    currency char(3) not null,
    note text,
    voided_at bigint,
    increased_at date not null,
    primary key (user_id, id),
    foreign key (user_id, item_id) references items on delete cascade
  );

  create table events (
    user_id uuid not null,
    id uuid not null,
    version bigint not null,
    item_id uuid not null,
    type text not null,
    payload jsonb not null,
    at bigint not null,
    voided_at bigint,
    primary key (user_id, id),
    foreign key (user_id, item_id) references items on delete cascade
  );

  create table payback_links (
    user_id uuid not null,
    id uuid not null,
    version bigint not null,
    item_id uuid not null,
    token text not null unique,
    is_active boolean not null,
    includes_payment_methods boolean not null,
    expires_at bigint not null,
    created_at bigint not null,
    primary key (user_id, id),
    foreign key (user_id, item_id) references items on delete cascade
  );

  create table attachments (
    user_id uuid not null,
    id uuid not null,
    version bigint not null,
    item_id uuid not null,
    mime_type text not null,
    byte_count integer not null,
    created_at bigint not null,
    primary key (user_id, id),
    foreign key (user_id, item_id) references items on delete cascade
  );

  create table tombstones (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    version bigint not null,
    record_type text not null,
    parent_id uuid not null,
    primary key (user_id, id)
  );

  -- Foreign keys cascade the deletion of an item to the records that belong to it.
  create function delete_tombstoned_record() returns trigger language plpgsql as $$
  begin
    case new.record_type
      when 'item' then delete from items where user_id = new.user_id and id = new.id;
      when 'workspace' then delete from workspaces where user_id = new.user_id and id = new.id;
      when 'attachment' then delete from attachments where user_id = new.user_id and id = new.id;
    end case;
    return null;
  end $$;

  create trigger delete_tombstoned_record after insert or update on tombstones
    for each row execute function delete_tombstoned_record();

  -- The deletions replace two foreign keys, whose check per row would take a third of a bulk
  -- write. No row outlives its user, because every write locks the user's row.
  create function finish_user_deletion() returns trigger language plpgsql as $$
  begin
    delete from items where user_id = old.id;
    delete from mutation_results where user_id = old.id;
    insert into deleted_users values (sha256(uuid_send(old.id))) on conflict do nothing;
    return null;
  end $$;

  create trigger finish_user_deletion after delete on users
    for each row execute function finish_user_deletion();

  -- The predicate reserves these indexes for pulls. Otherwise the planner can choose one for a
  -- foreign key check, which then scans every row of the account.
  create index on workspaces (user_id, version) where version > 0;
  create index on items (user_id, version) where version > 0;
  create index on payments (user_id, version) where version > 0;
  create index on amount_increases (user_id, version) where version > 0;
  create index on events (user_id, version) where version > 0;
  create index on payback_links (user_id, version) where version > 0;
  create index on attachments (user_id, version) where version > 0;
  create index on tombstones (user_id, version) where version > 0;

  create index on payments (user_id, item_id);
  create index on amount_increases (user_id, item_id);
  create index on events (user_id, item_id);
  create index on payback_links (user_id, item_id);
  create index on attachments (user_id, item_id);
  create index on tombstones (user_id, parent_id);
`;
