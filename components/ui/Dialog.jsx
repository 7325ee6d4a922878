import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useQuestion } from '../../context/DialogContext';
import { Button } from './Button';
import { Text } from './Text';

/** Draws the question that `useConfirm` asked. */
export function Dialog() {
  const { t } = useTranslation();
  const question = useQuestion();
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, isDangerous, answer } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View aria-modal className="flex-1 items-center justify-center bg-black/70 px-5 py-16">
        <ScrollView
          className="w-full max-w-md grow-0 rounded-card border-2 border-border bg-background"
          contentContainerClassName="gap-3 p-6"
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="muted" className="mb-2">
            {message}
          </Text>
          <Button
            variant={isDangerous ? 'alert' : 'filled'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
        </ScrollView>
      </View>
    </Modal>
  );
}
