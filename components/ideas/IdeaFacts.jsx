import { useTranslation } from 'react-i18next';
import { dateOf } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export const STATUS_TONES = {
  submitted: 'warning',
  under_review: 'accent',
  accepted: 'success',
  declined: 'muted',
};

export function IdeaFacts({ idea: { theme, createdAt, status } }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="small" tone="muted" className="mb-1">
        {dotted(t(`ideas.themes.${theme}`), dateOf(createdAt))}
      </Text>
      <Tag tone={STATUS_TONES[status]} label={t(`ideas.statuses.${status}`)} />
    </>
  );
}
