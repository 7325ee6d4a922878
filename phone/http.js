import { create } from 'axios';

// Only XMLHttpRequest can upload a file by its `uri` and report progress.
export const createHttp = (apiUrl) => create({ baseURL: apiUrl, adapter: 'xhr' });
