import CallsScreen from '../../screens/call/CallsScreen';

export const callsTab = {name: 'Calls', icon: 'call', component: CallsScreen};

export const callRoutes = [];
