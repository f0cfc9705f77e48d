export const billingSql = `
  -- The primary key omits user_id, so that one purchase belongs to one account.
  create table purchases (
    store text not null,
    id text not null,
    user_id uuid not null references users on delete cascade,
    product text not null,
    token text not null,
    state text not null,
    active_until bigint,
    verify_at bigint,
    primary key (store, id)
  );

  create index on purchases (user_id);
  create index on purchases (verify_at);
`;
