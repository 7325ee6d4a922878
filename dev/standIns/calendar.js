/** A browser has no calendar, so events are kept in local storage, where a test can read them. */
export const calendar = {
  async add(event) {
    localStorage.setItem(`standIn.calendar.${event.id}`, JSON.stringify(event));
    return 'saved';
  },
};
