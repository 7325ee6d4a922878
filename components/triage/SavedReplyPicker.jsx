import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRead } from '../../hooks/useRead';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chips';

/** Adds a saved reply after whatever is already typed in the field `name`. */
export function SavedReplyPicker({ name }) {
  const { t } = useTranslation();
  const { field } = useController({ name });
  const replies = useRead('/staff/replies').data?.items ?? [];
  const [isOpen, setOpen] = useState(false);

  function insert(text) {
    field.onChange(`${field.value} ${text}`.trim());
    setOpen(false);
  }

  return (
    <View className="gap-2">
      <Button
        variant="outline"
        icon="chatbubbles-outline"
        label={t('staff.kinds.replies.title')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        replies.map(({ id, text }) => <Chip key={id} label={text} onPress={() => insert(text)} />)}
      {isOpen && (
        <Button
          variant="quiet"
          icon="add"
          label={t('staff.kinds.replies.add')}
          href="/staff/replies/new"
        />
      )}
    </View>
  );
}
