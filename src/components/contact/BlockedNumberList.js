import {useNavigation} from '@react-navigation/native';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useParty} from '../../hooks/useParty';
import {useIsOffline, useStore} from '../../hooks/useRuntime';
import {formatDayLabel} from '../../utils/formatTime';
import {joinDetails} from '../../utils/joinDetails';
import {showToast} from '../../utils/showToast';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import PartyAvatar from './PartyAvatar';
import SectionedList from './SectionedList';
import StoreListState from './StoreListState';

const BlockedNumberRow = ({entry: {e164, createdAt}}) => {
  const navigation = useNavigation();
  const {name, isKnown, phoneLabel, formattedNumber} = useParty({e164});
  const unblockNumber = useStore('blockList', state => state.unblockNumber);
  const {runAction} = useAsyncAction(
    async () => {
      await unblockNumber(e164);
      showToast(`${formattedNumber} is unblocked`, {tone: 'success'});
    },
    {failureText: 'Couldn’t unblock the number.'},
  );

  return (
    <ListRow
      leading={<PartyAvatar e164={e164} />}
      title={name}
      subtitle={
        isKnown
          ? joinDetails(formattedNumber, phoneLabel)
          : joinDetails('Blocked', formatDayLabel(createdAt))
      }
      action={
        <Button
          variant="link"
          textVariant="secondary"
          maxFontSizeMultiplier={1.2}
          label="Unblock"
          aria-label={`Unblock ${formattedNumber}`}
          disabled={useIsOffline()}
          onPress={runAction}
        />
      }
      onPress={() => navigation.navigate('ContactProfile', {e164})}
    />
  );
};

const BlockedNumberList = ({onAdd}) => {
  const entries = useStore('blockList', state => state.entries);

  return (
    <SectionedList
      sections={[{items: entries}]}
      renderRow={entry => <BlockedNumberRow entry={entry} />}>
      <StoreListState
        storeName="blockList"
        errorTitle="Couldn’t load the block list">
        <EmptyState
          icon="ban-outline"
          title="No one is blocked"
          message="Calls and texts from numbers you block won’t reach you."
          action={{
            label: 'Block a number',
            disabled: useIsOffline(),
            onPress: onAdd,
          }}
        />
      </StoreListState>
    </SectionedList>
  );
};

export default BlockedNumberList;
