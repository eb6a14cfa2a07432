import { Proof } from './account.ts';
import { endpoint, FileReply, NoReply } from './endpoint.ts';

export const EXPORT_FILE_NAME = 'travel-assistant-data.zip';

export const privacyApi = {
  exportMe: endpoint({
    method: 'GET',
    path: '/me/export',
    summary: 'Download all that is held about oneself, as a ZIP of data.json and one’s uploads',
    access: 'user',
    reply: FileReply,
  }),
  deleteMe: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete one’s account; its tokens stop working at once, and a job erases the rest',
    access: 'user',
    body: Proof,
    reply: NoReply,
  }),
};
