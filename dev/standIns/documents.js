import { chooseFiles } from './browserFiles';

export const documents = {
  async pick(kind) {
    const [file] = await chooseFiles({ accept: kind === 'pdf' ? 'application/pdf' : '' });
    return file ? { name: file.name, size: file.size, part: file } : null;
  },
};
