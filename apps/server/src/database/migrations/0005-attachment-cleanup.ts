/**
 * Every deletion of an attachment row, also by cascade from its item or user, queues the deletion
 * of its file. The payload has no top-level `userId`, because the job must outlive the account.
 */
export const attachmentCleanupSql = `
  create function queue_attachment_file_deletion() returns trigger language plpgsql as $$
  begin
    perform graphile_worker.add_job(
      'deleteAttachmentFile',
      json_build_object('key', json_build_object('userId', old.user_id, 'attachmentId', old.id))
    );
    return null;
  end $$;

  create trigger queue_attachment_file_deletion after delete on attachments
    for each row execute function queue_attachment_file_deletion();
`;
