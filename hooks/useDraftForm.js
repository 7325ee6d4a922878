import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStorage } from '../context/StorageContext';
import { openDraft } from '../utils/draft';

/**
 * A form whose input is kept on the phone under `name` as it is typed, so that it outlives a
 * sign-in or the app being killed. So does `draft.id`, which makes sending it safe to repeat.
 */
export function useDraftForm({ name, schema, defaultValues }) {
  const { drafts } = useStorage();
  const [kept, setKept] = useState(() => openDraft(drafts, name));
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  useLayoutEffect(() => {
    if (!kept.restoredValues) return;
    form.reset({ ...form.getValues(), ...kept.restoredValues }, { keepDefaultValues: true });
  }, [form, kept]);

  useEffect(() => {
    function keep({ values }) {
      const isUntouched = JSON.stringify(values) === JSON.stringify(form.formState.defaultValues);
      if (isUntouched) kept.forget();
      else kept.keep(values);
    }
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [form, kept]);

  const draft = {
    ...kept,
    wasRestored: kept.restoredValues !== undefined,
    startAgain() {
      form.reset(defaultValues);
      const forgetting = kept.forget();
      setKept(openDraft(drafts, name));
      return forgetting;
    },
  };
  return { form, draft };
}
