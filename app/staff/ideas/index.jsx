import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IdeaRow } from '../../../components/ideas/IdeaRow';
import { StaffScreen } from '../../../components/staff/StaffScreen';
import { Chips } from '../../../components/ui/Chips';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List } from '../../../components/ui/List';
import { useRead } from '../../../hooks/useRead';
import { IDEA_STATUSES } from '../../../rules/ideas';
import { translatedOptions, withAll } from '../../../utils/options';
import { withQuery } from '../../../utils/paths';

export default function IdeaInbox() {
  const { t } = useTranslation();
  const [status, setStatus] = useState(null);
  return (
    <StaffScreen kind="ideas">
      <List
        read={useRead(withQuery('/staff/ideas', { status }))}
        renderItem={(idea) => <IdeaRow idea={idea} href={`/staff/ideas/${idea.id}`} />}
        header={
          <Chips
            label={t('fields.status')}
            options={withAll(translatedOptions(IDEA_STATUSES, 'ideas.statuses'))}
            value={status}
            onChange={setStatus}
          />
        }
        empty={<EmptyState icon="bulb-outline" title={t('ideas.inboxEmpty')} />}
      />
    </StaffScreen>
  );
}
