import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/DialogContext';
import { useGoBack } from './useGoBack';

/**
 * Asks before unsaved changes are left behind, by button, swipe or Android's back key.
 * Gives the function that leaves without asking, back or to `href`, once the form is done.
 */
export function useLeaveGuard({ form, draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const { isDirty } = useFormState({ control: form.control });
  const isFinished = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const mayLeave =
      isFinished.current ||
      (await confirm({
        title: t('forms.leave.title'),
        message: t('forms.leave.message'),
        confirmLabel: t('forms.leave.confirm'),
        cancelLabel: t('forms.keepEditing'),
        isDangerous: true,
      }));
    if (!mayLeave) return;
    draft.forget();
    navigation.dispatch(data.action);
  });

  return (href) => {
    isFinished.current = true;
    draft.forget();
    if (!href) goBack();
    else if (navigation.isFocused()) router.dismissTo(href);
  };
}
