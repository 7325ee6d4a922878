import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/form/DateField';
import { LinesField } from '../../../components/form/LinesField';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { PollResults } from '../../../components/polls/PollResults';
import { Editor } from '../../../components/staff/Editor';
import { EndNowButton } from '../../../components/staff/EndNowButton';
import { DeleteButton } from '../../../components/ui/DeleteButton';
import { Heading } from '../../../components/ui/Heading';
import { Notice } from '../../../components/ui/Notice';
import { DetailScreen } from '../../../components/ui/Screen';
import { useGoBack } from '../../../hooks/useGoBack';
import { useRead } from '../../../hooks/useRead';
import { MAX_OPTIONS, MIN_OPTIONS, pollSchema } from '../../../rules/polls';
import { z } from '../../../rules/zod';

const BLANK = { question: '', options: ['', ''], multiple: false, opensAt: null, closesAt: null };

// The form holds each option as its label alone.
const toValues = (poll) => ({ options: poll.options.map(({ label }) => label) });
const formSchema = z.preprocess(
  (values) => ({ ...values, options: values.options.map((label) => ({ label })) }),
  pollSchema,
);

// Whatever was typed in the ballot before the first vote came in is left out.
const closingSchema = z.object({ closesAt: pollSchema.shape.closesAt });

export default function PollEditor() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const goBack = useGoBack();
  const path = `/staff/polls/${id}`;
  const live = useRead(id === 'new' ? null : path);
  const poll = live.data;
  const hasVotes = poll?.results.voteCount > 0;

  const totals = poll && (
    <>
      <Heading>{poll.question}</Heading>
      <PollResults poll={poll} />
    </>
  );

  if (poll?.state === 'closed') {
    return (
      <DetailScreen eyebrow={t('polls.closed')} title={t('polls.results')} read={live}>
        {() => (
          <>
            {totals}
            <DeleteButton
              path={path}
              message={t('staff.kinds.polls.deleteWarning')}
              onDeleted={goBack}
            />
          </>
        )}
      </DetailScreen>
    );
  }

  return (
    <Editor
      kind="polls"
      schema={hasVotes ? closingSchema : formSchema}
      blank={BLANK}
      toValues={toValues}
      renderActions={({ state }, close) =>
        state === 'open' && (
          <EndNowButton path={`${path}/close`} texts="polls.closeNow" onEnded={close} />
        )
      }
    >
      {hasVotes ? (
        <>
          {totals}
          <Notice icon="lock-closed-outline" message={t('errors.poll_has_votes')} />
        </>
      ) : (
        <>
          <TextField name="question" label={t('polls.question')} multiline />
          <LinesField
            name="options"
            label={t('polls.options')}
            lineLabel={(number) => t('polls.option', { number })}
            addLabel={t('polls.addOption')}
            min={MIN_OPTIONS}
            max={MAX_OPTIONS}
          />
          <SwitchField name="multiple" label={t('polls.multiple')} />
          <DateField
            name="opensAt"
            label={t('polls.opensAt')}
            hint={t('polls.opensAtHint')}
            isOptional
            withTime
          />
        </>
      )}
      <DateField name="closesAt" label={t('polls.closesAt')} withTime />
    </Editor>
  );
}
