import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { onForeground } from '../utils/foreground';

/** `problem` is null, `denied`, `off`, `coarse` or `unavailable`. */
export function useGps(onFound) {
  const { location } = useServices();
  const [problem, setProblem] = useState(null);
  const isFixWanted = useRef(false);

  useEffect(() => {
    const check = () =>
      location
        .permission()
        .then((permission) => setProblem(permission === 'denied' ? 'denied' : null));
    check();
    return onForeground(check);
  }, [location]);

  return {
    problem,
    async locate() {
      isFixWanted.current = true;
      const { status, lat, lng } = await location.locate();
      if (!isFixWanted.current) return;
      setProblem(status === 'found' ? null : status);
      if (status === 'found') onFound({ lat, lng });
    },
    /** A fix that comes late must not move a pin that was placed by hand. */
    ignoreLateFix() {
      isFixWanted.current = false;
    },
  };
}
