import { addDays } from 'date-fns/addDays';

export const inDays = (days) => addDays(new Date(), days).toISOString();

export const optionsNamed = (...labels) => labels.map((label) => ({ label }));

/** The body of a single-choice poll that opens at once and closes in a week. */
export const newPoll = (fields) => ({
  question: 'Which day suits the market?',
  options: optionsNamed('Friday', 'Saturday', 'Sunday'),
  closesAt: inDays(7),
  ...fields,
});

/** Votes for the options at these positions. */
export const vote = (client, poll, ...positions) =>
  client.post(`/polls/${poll.id}/votes`, {
    optionIds: positions.map((position) => poll.options[position].id),
  });
