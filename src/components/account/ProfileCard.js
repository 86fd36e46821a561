import {View} from 'react-native';
import {useSession} from '../../hooks/useRuntime';
import {useShowsRowAvatar} from '../../hooks/useShowsRowAvatar';
import {getWordFitScale} from '../../utils/getWordFitScale';
import {joinDetails} from '../../utils/joinDetails';
import Avatar from '../Avatar';
import PresencePill from '../call/PresencePill';
import Typography from '../Typography';

// lineWidth is that of the card on a 320 pt screen.
const NAME_LAYOUT = {fontSize: 16, lineWidth: 260};

const ProfileCard = () => {
  const user = useSession(state => state.user);
  const showsAvatar = useShowsRowAvatar();
  const maxFontScale = getWordFitScale(user.name, NAME_LAYOUT);

  return (
    <View className="flex-row items-center gap-3 rounded-card bg-surface p-3.5">
      {showsAvatar && <Avatar id={user.id} name={user.name} size={52} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
        <View className="shrink">
          <Typography weight="semibold" maxFontSizeMultiplier={maxFontScale}>
            {user.name}
          </Typography>
          <Typography
            variant="secondary"
            color="text-secondary"
            maxFontSizeMultiplier={maxFontScale}>
            {joinDetails(user.departmentName, user.organization.name)}
          </Typography>
        </View>
        <PresencePill />
      </View>
    </View>
  );
};

export default ProfileCard;
