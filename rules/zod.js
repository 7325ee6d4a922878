import * as z from 'zod';

/**
 * A problem is a code such as `required` or `tooShort:10`, never a sentence, so that the app can
 * show it in the phone's language whether its own form or the server found it.
 */
function problemCode({ code, input, origin, minimum, maximum }) {
  if (input === undefined || input === null || input === '') return 'required';
  if (code === 'too_small' && origin === 'string') return `tooShort:${minimum}`;
  if (code === 'too_big' && origin === 'string') return `tooLong:${maximum}`;
  if (code === 'too_small' && origin === 'array') return `tooFew:${minimum}`;
  if (code === 'too_big' && origin === 'array') return `tooMany:${maximum}`;
  return 'invalid';
}

z.config({ customError: problemCode });

export { z };
