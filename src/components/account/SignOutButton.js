import {useState} from 'react';
import {useSession, useStore} from '../../hooks/useRuntime';
import Button from '../Button';
import Card from '../Card';
import ConfirmModal from '../ConfirmModal';

const describeLoss = unsentCount => {
  if (unsentCount === 0) {
    return 'This phone will stop getting your calls and messages, and your drafts and downloads will be removed from it.';
  }
  return unsentCount === 1
    ? '1 message hasn’t been sent yet. Signing out deletes it.'
    : `${unsentCount} messages haven’t been sent yet. Signing out deletes them.`;
};

const SignOutButton = () => {
  const signOut = useSession(state => state.signOut);
  const unsentCount = useStore(
    'outbox',
    state => Object.keys(state.entries).length,
  );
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
        message={describeLoss(unsentCount)}
        confirmLabel={unsentCount > 0 ? 'Delete and sign out' : 'Sign out'}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default SignOutButton;
