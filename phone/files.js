/** Takes a `File` or a `Directory`, whose own `delete` throws when it is already gone. */
export function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}
