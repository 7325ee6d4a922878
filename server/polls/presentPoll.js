export function stateOf({ opensAt, closesAt }, now) {
  if (now >= closesAt) return 'closed';
  return now >= opensAt ? 'open' : 'scheduled';
}

export const optionsOf = ({ optionIds, optionLabels }) =>
  optionIds.map((id, index) => ({ id, label: optionLabels[index] }));

/** Percentages are of voters, so those of a multiple choice may add up to more than 100. */
function resultsOf({ optionIds, tallies }) {
  const voteCount = tallies.reduce((sum, { voters }) => sum + voters, 0);
  const options = optionIds.map((id, index) => {
    const count = tallies.reduce((sum, { counts }) => sum + counts[index], 0);
    return { id, count, percent: count === 0 ? 0 : Math.round((100 * count) / voteCount) };
  });
  return { voteCount, options };
}

/** A poll as `user` may see it. `user` is null for a guest. */
export function presentPoll(poll, user, now) {
  const { id, version, question, multiple, opensAt, closesAt, hasVoted, myOptionIds } = poll;
  const state = stateOf(poll, now);
  const maySeeResults = hasVoted || state === 'closed' || user?.role === 'staff';
  return {
    id,
    version,
    question,
    options: optionsOf(poll),
    multiple,
    opensAt,
    closesAt,
    state,
    hasVoted,
    myOptionIds,
    results: maySeeResults ? resultsOf(poll) : null,
  };
}
