import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/ui/Chips';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Scroll } from '../../components/ui/Scroll';
import { Text } from '../../components/ui/Text';
import { usePreference } from '../../hooks/usePreference';
import { ALLERGENS } from '../../rules/menus';
import { translatedOptions } from '../../utils/options';

export default function Allergens() {
  const { t } = useTranslation();
  const [watched, setWatched] = usePreference('allergens', []);
  return (
    <Screen eyebrow={t('canteen.title')} title={t('fields.allergens')}>
      <Scroll>
        <Text>{t('canteen.watchHint')}</Text>
        <Chips
          multiple
          label={t('canteen.watch')}
          options={translatedOptions(ALLERGENS, 'canteen.allergens')}
          value={watched}
          onChange={setWatched}
        />
        <Notice message={t('canteen.askTheSchool')} />
      </Scroll>
    </Screen>
  );
}
