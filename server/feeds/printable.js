// XML and iCalendar both forbid these, and text pasted from a word processor may hold them.
const CONTROL_CHARACTERS = /[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g;

export const printable = (text) => text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, ' ');
