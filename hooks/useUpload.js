import { useState } from 'react';
import { useApi } from '../context/SessionContext';

/** `upload(path, fields)` sends a multipart body. `progress` is null when nothing is on its way. */
export function useUpload() {
  const api = useApi();
  const [progress, setProgress] = useState(null);

  async function upload(path, fields) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) if (value) body.append(name, value);
    setProgress(0);
    const { data } = await api
      .upload('post', path, body, setProgress)
      .finally(() => setProgress(null));
    return data;
  }

  return { upload, progress };
}
