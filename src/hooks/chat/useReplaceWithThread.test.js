import {StackRouter} from '@react-navigation/native';
import {renderHook} from '@testing-library/react-native';
import {useReplaceWithThread} from './useReplaceWithThread';

const mockDispatch = jest.fn();
const mockState = {
  key: 'stack',
  index: 1,
  routeNames: ['NewGroup', 'Ringing', 'Thread'],
  routes: [
    {key: 'form', name: 'NewGroup'},
    {key: 'call', name: 'Ringing'},
  ],
  preloadedRoutes: [],
};

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({dispatch: mockDispatch, getState: () => mockState}),
  useRoute: () => mockState.routes[0],
}));

test('replaces its own screen when a call rings above it', () => {
  const replaceWithThread = renderHook(useReplaceWithThread).result.current;

  replaceWithThread('chat-1');

  const {routes} = StackRouter({}).getStateForAction(
    mockState,
    mockDispatch.mock.lastCall[0],
    {routeParamList: {}, routeGetIdList: {}},
  );
  expect(routes.map(({name}) => name)).toEqual(['Thread', 'Ringing']);
});
