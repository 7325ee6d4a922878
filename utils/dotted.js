/** "08:00 · Church square", leaving out what is missing. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
