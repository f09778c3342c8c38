import { routes } from '@bpc/protocol';
import { fileForm } from '../../files/upload';
import { everyone, membersOnly, ownDataOnly, type Row } from '../table';

export const rows: Row[] = [
  { route: routes.uploadAttachment, input: () => ({ body: fileForm('a.txt', 'a') }), verdicts: ownDataOnly },
  { route: routes.downloadAttachment, input: ({ file }) => ({ params: file }), verdicts: membersOnly },
  { route: routes.linkAttachment, input: ({ file }) => ({ params: file }), verdicts: membersOnly },
  { route: routes.listFiles, input: ({ room }) => ({ params: room }), verdicts: membersOnly },
  {
    route: routes.openLink,
    input: ({ file, owner }) => ({ query: { ticket: [file.id, owner.id, owner.deviceId, 9e12, 'guess'].join('.') } }),
    verdicts: everyone('refused'),
    ownerIsRefused: true,
  },
  ...['Text', 'has:file'].map((q): Row => ({
    route: routes.search,
    input: () => ({ query: { q } }),
    verdicts: ownDataOnly,
  })),
  { route: routes.search, input: ({ room }) => ({ query: { q: `in:<#${room.id}>` } }), verdicts: ownDataOnly },
];
