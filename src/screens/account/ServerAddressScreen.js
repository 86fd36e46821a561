import ServerAddressCard from '../../components/account/ServerAddressCard';
import ScreenContainer from '../../components/ScreenContainer';

const ServerAddressScreen = ({navigation}) => (
  <ScreenContainer title="Server" isGrouped isScrollable>
    <ServerAddressCard submitLabel="Save" onSaved={navigation.goBack} />
  </ScreenContainer>
);

export default ServerAddressScreen;
