import { t } from 'i18next';

/** The words for an error's code. A code that this release does not know gets the generic ones. */
export const errorMessage = (code) => t([`errors.${code}`, 'errors.generic']);

/** The words for a field's problem, such as `tooShort:10`. */
export function problemMessage(problem) {
  const [code, limit] = problem.split(':');
  return t([`problems.${code}`, 'problems.invalid'], { limit });
}
