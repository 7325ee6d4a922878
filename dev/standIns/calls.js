/** The preview is a phone that cannot place calls, so the app copies the number. */
export const calls = {
  call: async () => false,
  text: async () => false,
};
