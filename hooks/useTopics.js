import { useRef, useState } from 'react';
import { usePush } from '../context/PushContext';
import { toggled } from '../utils/lists';
import { useAction } from './useAction';

/** A switch moves at once. Changes made while one is being saved are saved after it. */
export function useTopics() {
  const { topics, setTopics } = usePush();
  const [unsaved, setUnsaved] = useState(null);
  const wanted = useRef(null);

  async function saveWanted() {
    const sent = wanted.current;
    await setTopics(sent);
    if (wanted.current !== sent) await saveWanted();
  }
  const [save] = useAction(() => saveWanted().finally(() => setUnsaved(null)));

  const shown = unsaved ?? topics;
  function toggle(topic) {
    wanted.current = toggled(shown, topic);
    setUnsaved(wanted.current);
    save();
  }
  return { topics: shown, toggle };
}
