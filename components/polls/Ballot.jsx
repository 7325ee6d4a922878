import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContent } from '../../context/ContentContext';
import { useApi } from '../../context/SessionContext';
import { toggled } from '../../utils/lists';
import { showSuccess } from '../../utils/toast';
import { NotSentYet } from '../account/NotSentYet';
import { ActionButton } from '../ui/Button';
import { CheckRow } from '../ui/CheckRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function Ballot({
  poll: { id, question, options, multiple },
  chosen,
  onChoose,
  signInFirst,
}) {
  const { t } = useTranslation();
  const api = useApi();
  const { refresh } = useContent();
  const optionIds = options
    .map((option) => option.id)
    .filter((optionId) => chosen.includes(optionId));

  async function vote() {
    if (!signInFirst.maySend()) return;
    // Read again whatever the answer: a refused repeat then shows the stored choice.
    await api.post(`/polls/${id}/votes`, { optionIds }).finally(() => refresh('polls'));
    showSuccess(t('polls.thanks'));
  }

  return (
    <>
      <Section title={multiple ? t('polls.chooseSeveral') : t('polls.chooseOne')}>
        <View role={multiple ? 'group' : 'radiogroup'} aria-label={question} className="gap-2.5">
          {options.map((option) => (
            <CheckRow
              key={option.id}
              role={multiple ? 'checkbox' : 'radio'}
              label={option.label}
              isChecked={optionIds.includes(option.id)}
              onPress={() => onChoose(multiple ? toggled(optionIds, option.id) : [option.id])}
            />
          ))}
        </View>
      </Section>
      {signInFirst.isBack && <NotSentYet button={t('polls.vote')} />}
      <ActionButton label={t('polls.vote')} disabled={optionIds.length === 0} action={vote} />
      <Text variant="small" tone="muted">
        {t('polls.voteHint')}
      </Text>
    </>
  );
}
