import {useEffect, useEffectEvent, useState} from 'react';
import CompanyNumberPicker from '../../components/chat/CompanyNumberPicker';
import SubmitBar from '../../components/chat/SubmitBar';
import PeoplePicker from '../../components/contact/PeoplePicker';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useReplaceWithThread} from '../../hooks/chat/useReplaceWithThread';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSession, useStore} from '../../hooks/useRuntime';
import {findCompanyNumber} from '../../stores/chat/conversationSelectors';
import {MAX_SMS_RECIPIENT_COUNT} from '../../utils/chat/limits';

const RECIPIENT_SOURCES = ['contacts', 'groups', 'numbers'];

const RecipientForm = ({companyNumbers, initialNumbers = []}) => {
  const replaceWithThread = useReplaceWithThread();
  const openSmsThread = useStore('conversations', state => state.openSmsThread);
  const [chosenNumber, setChosenNumber] = useState(null);
  const [selection, setSelection] = useState(
    initialNumbers.map(e164 => ({e164})),
  );

  const externalNumbers = selection.map(({e164}) => e164);
  const usedNumber = useStore('conversations', state =>
    findCompanyNumber(state, externalNumbers),
  );
  const companyNumber = chosenNumber ?? usedNumber ?? companyNumbers[0].e164;

  const {runAction, isPending} = useAsyncAction(
    async () =>
      replaceWithThread(await openSmsThread({companyNumber, externalNumbers})),
    {failureText: 'Couldn’t start the text.'},
  );

  // With the recipients given and no number to choose, the form has nothing to ask.
  const skipForm = useEffectEvent(() => {
    if (
      initialNumbers.length > 0 &&
      (usedNumber || companyNumbers.length === 1)
    ) {
      runAction();
    }
  });
  useEffect(() => skipForm(), []);

  return (
    <>
      <OfflineBanner message="You can open existing texts, but not start new ones." />
      <CompanyNumberPicker
        companyNumbers={companyNumbers}
        value={companyNumber}
        onChange={setChosenNumber}
      />
      <PeoplePicker
        sources={RECIPIENT_SOURCES}
        selection={selection}
        maxCount={MAX_SMS_RECIPIENT_COUNT}
        onSelectionChange={setSelection}
      />
      <SubmitBar
        label="Write message"
        disabled={selection.length === 0}
        isLoading={isPending}
        onPress={runAction}
      />
    </>
  );
};

const NewTextScreen = ({route}) => {
  const isConfigured = useSession(state => state.user?.capabilities.sms);
  const companyNumbers = useSession(state => state.user?.companyNumbers);

  return (
    <ScreenContainer title="New text">
      {isConfigured && companyNumbers.length > 0 ? (
        <RecipientForm
          companyNumbers={companyNumbers}
          initialNumbers={route.params?.numbers}
        />
      ) : (
        <EmptyState
          icon="chatbox-outline"
          tone="warning"
          title="Texting isn’t set up"
          message={
            isConfigured
              ? 'Ask your phone provider to give you a company number to text from.'
              : 'Ask your phone provider to turn on texting for your company.'
          }
        />
      )}
    </ScreenContainer>
  );
};

export default NewTextScreen;
