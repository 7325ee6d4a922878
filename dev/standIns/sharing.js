import { download } from './browserFiles';

export const sharing = {
  shareText: async ({ message }) => window.alert(`On a phone, this is shared:\n\n${message}`),
  shareFile: async (file) => download(file),
};
