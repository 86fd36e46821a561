import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {preferencesTab} from './routes/accountRoutes';
import {callsTab} from './routes/callRoutes';
import {chatsTab} from './routes/chatRoutes';
import {contactsTab} from './routes/contactRoutes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [chatsTab, callsTab, contactsTab, preferencesTab];

const renderTabBar = ({state, navigation}) => (
  <TabBar tabs={TABS} state={state} navigation={navigation} />
);

const TabNavigator = () => (
  <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
    {TABS.map(({name, component}) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);

export default TabNavigator;
