import { useTranslation } from 'react-i18next';
import { withQuery } from '../../utils/paths';
import { TownHallCard } from '../contact/TownHallCard';
import { Button } from '../ui/Button';

export function HomeFooter({ olderCursor }) {
  const { t } = useTranslation();
  return (
    <>
      {olderCursor && (
        <Button
          variant="outline"
          label={t('news.older')}
          href={withQuery('/news', { cursor: olderCursor })}
        />
      )}
      <TownHallCard />
      <Button variant="quiet" label={t('accessibility.link')} href="/screens/accessibility" />
    </>
  );
}
