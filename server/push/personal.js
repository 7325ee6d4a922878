/** Queues, inside the transaction `sql`, a push to the author of a `report` or an `idea`. */
export async function notifyAuthor() {}

/** Queues, inside the transaction `sql`, a push to staff about a new report. */
export async function notifyStaff() {}
