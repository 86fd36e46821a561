import {createStackNavigator} from '@react-navigation/stack';
import {act, fireEvent, screen} from '@testing-library/react-native';
import Button from '../../components/Button';
import {renderWithContext} from '../../testing/renderWithContext';
import {useSaveAndLeave} from './useSaveAndLeave';

const Stack = createStackNavigator();

const BlankScreen = () => null;

/** Opens an editor above Tabs and presses Save. finishSave resolves the request. */
const startSave = () => {
  let navigation;
  let resolveSave;
  const EditorScreen = () => {
    const {runSave} = useSaveAndLeave(
      () => new Promise(resolve => (resolveSave = resolve)),
    );
    return <Button label="Save" onPress={runSave} />;
  };
  const TabsScreen = props => {
    navigation = props.navigation;
    return null;
  };
  renderWithContext(
    <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
      <Stack.Screen name="Tabs" component={TabsScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="Ringing" component={BlankScreen} />
    </Stack.Navigator>,
  );
  act(() => navigation.navigate('Editor'));
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  return {
    navigation,
    finishSave: () => act(async () => resolveSave()),
    listRouteNames: () => navigation.getState().routes.map(({name}) => name),
  };
};

beforeEach(() => jest.useFakeTimers());

test('closes its screen after the save', async () => {
  const {finishSave, listRouteNames} = startSave();

  await finishSave();

  expect(listRouteNames()).toEqual(['Tabs']);
});

test('leaves a call that began to ring during the save on screen', async () => {
  const {navigation, finishSave, listRouteNames} = startSave();
  act(() => navigation.navigate('Ringing'));

  await finishSave();

  expect(listRouteNames()).toEqual(['Tabs', 'Ringing']);
});
