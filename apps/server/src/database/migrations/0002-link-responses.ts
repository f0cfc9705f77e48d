export const linkResponsesSql = `
  create table link_responses (
    user_id uuid not null,
    link_id uuid not null,
    received_at bigint not null,
    foreign key (user_id, link_id) references payback_links on delete cascade
  );

  create index on link_responses (user_id, link_id);
`;
