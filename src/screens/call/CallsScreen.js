import {useState} from 'react';
import CallHistoryList from '../../components/call/CallHistoryList';
import Dialer from '../../components/call/Dialer';
import DoNotDisturbBanner from '../../components/call/DoNotDisturbBanner';
import ParkIndicators from '../../components/call/ParkIndicators';
import ConnectionPill from '../../components/ConnectionPill';
import IconButton from '../../components/IconButton';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SegmentedControl from '../../components/SegmentedControl';
import {useIsCompactHeight} from '../../hooks/call/useIsCompactHeight';

const SEGMENTS = [
  {value: 'history', label: 'History'},
  {value: 'keypad', label: 'Keypad'},
];

const CallsScreen = ({navigation}) => {
  const [segment, setSegment] = useState('history');
  const isCompact = useIsCompactHeight();

  return (
    <ScreenContainer
      title="Calls"
      headerRight={
        <>
          <ConnectionPill />
          <IconButton
            variant="tonal"
            icon="people-outline"
            label="New conference"
            onPress={() => navigation.navigate('NewConference')}
          />
        </>
      }>
      <SegmentedControl
        segments={SEGMENTS}
        value={segment}
        onChange={setSegment}
        className="mx-4 mb-1"
      />
      {segment === 'keypad' ? (
        <>
          {!isCompact && <ParkIndicators />}
          <Dialer />
        </>
      ) : (
        <>
          <OfflineBanner className="mx-4 mt-1" />
          <DoNotDisturbBanner />
          <ParkIndicators />
          <CallHistoryList onOpenKeypad={() => setSegment('keypad')} />
        </>
      )}
    </ScreenContainer>
  );
};

export default CallsScreen;
