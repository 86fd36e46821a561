import {useState} from 'react';
import BlockModal from '../../components/contact/BlockModal';
import PeoplePicker from '../../components/contact/PeoplePicker';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStore} from '../../hooks/useRuntime';

/** Blocks a typed number, or the contact that the chosen number belongs to. */
const BlockNumberScreen = () => {
  const closeScreen = useCloseScreen();
  const resolveParty = usePartyResolver();
  const entries = useStore('blockList', state => state.entries);
  const [target, setTarget] = useState({});
  const [isConfirming, setIsConfirming] = useState(false);

  const handlePick = ({e164}) => {
    const {name, contact} = resolveParty({e164});
    setTarget({name, e164, contactId: contact?.id});
    setIsConfirming(true);
  };

  return (
    <ScreenContainer title="Block a number">
      <OfflineBanner message="Blocking needs a connection." />
      <PeoplePicker
        sources={['numbers', 'shortCodes', 'contacts']}
        excludedNumbers={entries.map(({e164}) => e164)}
        onPick={handlePick}
      />
      <BlockModal
        isVisible={isConfirming}
        {...target}
        onBlocked={closeScreen}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenContainer>
  );
};

export default BlockNumberScreen;
