const KEY = 'standIn.session';

export const sessionStore = {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
};
