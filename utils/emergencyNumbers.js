import { dialable } from '../rules/phoneNumbers';
import { village } from '../rules/village';

/** These ship with the app, so that they are there on a first launch with no signal. */
export const nationalNumbers = (language) =>
  village.emergencyNumbers.map(({ number, label, smsOnly = false }) => ({
    id: number,
    number,
    smsOnly,
    label: label[language],
  }));

const isNational = ({ number }) =>
  village.emergencyNumbers.some((national) => dialable(national.number) === dialable(number));

export const withoutNational = (numbers) => numbers.filter((entry) => !isNational(entry));
