import {useState} from 'react';
import {View} from 'react-native';
import {useCallablePeople} from '../../hooks/call/useCallablePeople';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsOffline} from '../../hooks/useRuntime';
import {formatCount} from '../../utils/formatCount';
import Button from '../Button';
import PeoplePicker from '../contact/PeoplePicker';
import OfflineBanner from '../OfflineBanner';

const MAX_PARTICIPANT_COUNT = 50;

/** Picks the people to join a conference. parties are those already in it. */
const PeopleSelection = ({parties = [], verb, offlineMessage, onSubmit}) => {
  const [selection, setSelection] = useState([]);
  const isOffline = useIsOffline();
  const submission = useAsyncAction(() => onSubmit(selection));

  return (
    <>
      <OfflineBanner message={offlineMessage} />
      <PeoplePicker
        {...useCallablePeople(parties)}
        selection={selection}
        onSelectionChange={setSelection}
        maxCount={MAX_PARTICIPANT_COUNT - Math.max(1, parties.length)}
      />
      <View className="border-t border-border px-4 py-3">
        <Button
          icon="call"
          label={
            selection.length > 0
              ? `${verb} ${formatCount(selection.length, 'person', 'people')}`
              : 'Choose people'
          }
          disabled={selection.length === 0 || isOffline}
          isLoading={submission.isPending}
          onPress={submission.runAction}
        />
      </View>
    </>
  );
};

export default PeopleSelection;
