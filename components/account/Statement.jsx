import { useTranslation } from 'react-i18next';
import { village } from '../../rules/village';
import { BodyText } from '../contact/BodyText';
import { TownHallCard } from '../contact/TownHallCard';
import { Screen } from '../ui/Screen';
import { Scroll } from '../ui/Scroll';
import { Section } from '../ui/Section';

/** A page of plain explanations from the texts `<name>.sections`, and whom to ask about them. */
export function Statement({ name, children }) {
  const { t } = useTranslation();
  const sections = Object.values(t(`${name}.sections`, { returnObjects: true }));
  return (
    <Screen eyebrow={village.name} title={t(`${name}.title`)}>
      <Scroll>
        {sections.map(({ title, text }) => (
          <Section key={title} title={title}>
            <BodyText>{text}</BodyText>
          </Section>
        ))}
        {children}
        <TownHallCard />
      </Scroll>
    </Screen>
  );
}
