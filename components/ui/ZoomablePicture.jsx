import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { village } from '../../rules/village';
import { FullScreen } from './FullScreen';
import { Picture } from './Picture';
import { Touchable } from './Touchable';

/** A thumbnail that opens the whole picture, which is downloaded only then. */
export function ZoomablePicture({ url, thumbnailUrl, label, isPrivate, style, className }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('photos.enlarge', { label })}
        className={className}
        onPress={() => setOpen(true)}
      >
        <Picture path={thumbnailUrl} isPrivate={isPrivate} style={style} />
      </Touchable>
      {isOpen && (
        <FullScreen eyebrow={village.name} title={label} onClose={() => setOpen(false)}>
          <Picture
            path={url}
            label={label}
            isPrivate={isPrivate}
            contentFit="contain"
            style={{ flex: 1, marginHorizontal: -20 }}
          />
        </FullScreen>
      )}
    </>
  );
}
