import { useTranslation } from 'react-i18next';
import { KIND_LOOKS } from '../../components/staff/kinds';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Scroll } from '../../components/ui/Scroll';
import { Section } from '../../components/ui/Section';
import { useRead } from '../../hooks/useRead';

const GROUPS = {
  answer: ['reports', 'ideas', 'overview'],
  publish: ['alerts', 'news', 'events', 'menus', 'polls'],
  keepUpToDate: ['info', 'directory', 'collections', 'emergency', 'town-hall'],
  team: ['replies', 'members'],
};

export default function StaffArea() {
  const { t } = useTranslation();
  const waiting = useRead('/staff/overview').data?.waiting;
  const details = {
    reports: waiting?.newReports > 0 && t('triage.newCount', { count: waiting.newReports }),
    ideas: waiting?.ideas > 0 && t('ideas.waitingCount', { count: waiting.ideas }),
  };

  return (
    <Screen eyebrow={t('townHall.title')} title={t('staff.title')}>
      <Scroll>
        {Object.entries(GROUPS).map(([group, kinds]) => (
          <Section key={group} title={t(`staff.groups.${group}`)}>
            {kinds.map((kind) => (
              <Row
                key={kind}
                href={`/staff/${kind}`}
                {...KIND_LOOKS[kind]}
                title={t(`staff.kinds.${kind}.title`)}
                detail={details[kind]}
              />
            ))}
          </Section>
        ))}
      </Scroll>
    </Screen>
  );
}
