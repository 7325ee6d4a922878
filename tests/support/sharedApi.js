import { setUpApi } from './setUpApi.js';

/** The one API of all the test files in this process, empty at the start of each test. */
export const api = await setUpApi();
