/** Nothing rings in the preview: the schedule goes to local storage, where a test can read it. */
export const reminders = {
  requestPermission: async () => true,
  replaceAll: async (list) => localStorage.setItem('standIn.reminders', JSON.stringify(list)),
};
