import {useSession} from '../../hooks/useRuntime';
import {formatServerUrl} from '../../utils/account/serverUrl';
import Typography from '../Typography';

const AccountFooter = () => {
  const email = useSession(state => state.user.email);
  const serverUrl = useSession(state => state.serverUrl);

  return (
    <Typography
      variant="caption"
      color="text-secondary"
      className="mt-3 text-center">
      Signed in as {email}
      {'\n'}Server: {formatServerUrl(serverUrl)}
    </Typography>
  );
};

export default AccountFooter;
