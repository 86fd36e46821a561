import {useState} from 'react';
import BlockedAttemptList from '../../components/contact/BlockedAttemptList';
import BlockedNumberList from '../../components/contact/BlockedNumberList';
import IconButton from '../../components/IconButton';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SegmentedControl from '../../components/SegmentedControl';
import {useIsOffline} from '../../hooks/useRuntime';

const SEGMENTS = [
  {value: 'numbers', label: 'Numbers'},
  {value: 'log', label: 'Log'},
];

const BlockListScreen = ({navigation}) => {
  const [segment, setSegment] = useState('numbers');

  const handleAdd = () => {
    setSegment('numbers');
    navigation.navigate('BlockNumber');
  };

  return (
    <ScreenContainer
      title="Block list"
      headerRight={
        <IconButton
          icon="add"
          size={26}
          label="Block a number or contact"
          disabled={useIsOffline()}
          onPress={handleAdd}
        />
      }>
      <OfflineBanner message="Changing the block list needs a connection." />
      <SegmentedControl
        className="mx-4 mb-1"
        segments={SEGMENTS}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'numbers' ? (
        <BlockedNumberList onAdd={handleAdd} />
      ) : (
        <BlockedAttemptList />
      )}
    </ScreenContainer>
  );
};

export default BlockListScreen;
