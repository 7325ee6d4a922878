import { createContext, use, useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { isRefusalToShow } from '../../utils/api';
import { feel } from '../../utils/haptics';
import { errorMessage } from '../../utils/messages';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { UploadProgress } from '../ui/UploadProgress';

const HoldsContext = createContext(null);

/** Keeps the form from being saved without a file that one of its fields is still sending. */
export function useHoldSubmit(isHeld) {
  const setHoldCount = use(HoldsContext);
  useEffect(() => {
    if (!isHeld) return;
    setHoldCount((count) => count + 1);
    return () => setHoldCount((count) => count - 1);
  }, [isHeld, setHoldCount]);
}

/**
 * Fields and their button. `onSubmit` gets the values once they pass the form's schema.
 * A refusal stays on screen, at its field where it has one, and the input is always kept.
 */
export function Form({ form, onSubmit, submitLabel, submitIcon, progress = null, children }) {
  const [refusal, setRefusal] = useState(null);
  const [holdCount, setHoldCount] = useState(0);

  function refuse(code) {
    feel.error();
    setRefusal(code);
  }

  function showRefusal(error) {
    if (!isRefusalToShow(error)) throw error;
    Object.entries(error.fields ?? {}).forEach(([name, message]) =>
      form.setError(name, { message }),
    );
    refuse(error.code);
  }

  function send(values) {
    Keyboard.dismiss();
    return onSubmit(values);
  }

  const [submit, isBusy] = useAction(async () => {
    setRefusal(null);
    await form
      .handleSubmit(send, () => refuse('invalid'))()
      .catch(showRefusal);
  });

  return (
    <FormProvider {...form}>
      {/* What was typed during a slow send would be lost when it ends. */}
      <View collapsable={false} className={`gap-5 ${isBusy ? 'pointer-events-none' : ''}`}>
        <HoldsContext value={setHoldCount}>{children}</HoldsContext>
      </View>
      {refusal && <Notice kind="danger" message={errorMessage(refusal)} />}
      <UploadProgress progress={progress} />
      <Button
        label={submitLabel}
        icon={submitIcon}
        isBusy={isBusy}
        disabled={holdCount > 0}
        onPress={submit}
      />
    </FormProvider>
  );
}
