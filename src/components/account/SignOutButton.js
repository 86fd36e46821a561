import {useState} from 'react';
import {useSession, useStore} from '../../hooks/useRuntime';
import {formatCount} from '../../utils/formatCount';
import Button from '../Button';
import Card from '../Card';
import ConfirmModal from '../ConfirmModal';

const describeLoss = (messageCount, contactChangeCount) => {
  const unsentItems = [
    messageCount > 0 && formatCount(messageCount, 'unsent message'),
    contactChangeCount > 0 &&
      formatCount(contactChangeCount, 'unsaved contact change'),
  ].filter(Boolean);
  return unsentItems.length > 0
    ? `Signing out now deletes ${unsentItems.join(' and ')}.`
    : 'This phone will stop getting your calls and messages, and your drafts and downloads will be removed from it.';
};

const SignOutButton = () => {
  const signOut = useSession(state => state.signOut);
  const messageCount = useStore(
    'outbox',
    state => Object.keys(state.entries).length,
  );
  const contactChangeCount = useStore(
    'contacts',
    state => state.pendingWrites.length,
  );
  const hasUnsentItems = messageCount + contactChangeCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Card className="mt-4">
        <Button
          variant="dangerLink"
          label="Sign out"
          className="my-[3px]"
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ConfirmModal
        isVisible={isConfirming}
        isDestructive
        title="Sign out of Ringwell?"
        message={describeLoss(messageCount, contactChangeCount)}
        confirmLabel={hasUnsentItems ? 'Delete and sign out' : 'Sign out'}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default SignOutButton;
