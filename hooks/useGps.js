import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { onForeground } from '../utils/foreground';

/** `problem` is null, `denied`, `off`, `coarse` or `unavailable`. */
export function useGps(onFound) {
  const { location } = useServices();
  const [problem, setProblem] = useState(null);
  const isFixWanted = useRef(false);

  // The permission dialog also ends with a return to the app, which must not hide another problem.
  useEffect(() => {
    async function check() {
      if ((await location.permission()) === 'denied') setProblem('denied');
      else setProblem((shown) => (shown === 'denied' ? null : shown));
    }
    check();
    return onForeground(check);
  }, [location]);

  // A fix that comes late must move neither a pin that was placed by hand nor the next form's.
  function ignoreLateFix() {
    isFixWanted.current = false;
  }
  useEffect(() => ignoreLateFix, []);

  return {
    problem,
    async locate() {
      isFixWanted.current = true;
      const { status, lat, lng } = await location.locate();
      if (!isFixWanted.current) return;
      setProblem(status === 'found' ? null : status);
      if (status === 'found') onFound({ lat, lng });
    },
    ignoreLateFix,
  };
}
