import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStorage } from '../context/StorageContext';

/**
 * A form whose input is kept on the phone under `name` as it is typed, so that it outlives a
 * sign-in or the app being killed.
 */
export function useDraftForm({ name, schema, defaultValues }) {
  const { drafts } = useStorage();
  const [restored, setRestored] = useState(() => drafts.get(name));
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  useLayoutEffect(() => {
    if (restored) form.reset({ ...form.getValues(), ...restored }, { keepDefaultValues: true });
  }, [form, restored]);

  useEffect(() => {
    function keep({ values }) {
      const isUntouched = JSON.stringify(values) === JSON.stringify(form.formState.defaultValues);
      if (isUntouched) drafts.remove(name);
      else drafts.set(name, values);
    }
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [form, drafts, name]);

  const draft = {
    wasRestored: restored !== undefined,
    keep: () => drafts.set(name, form.getValues()),
    forget: () => drafts.remove(name),
    startAgain() {
      setRestored(undefined);
      form.reset(defaultValues);
      return drafts.remove(name);
    },
  };
  return { form, draft };
}
