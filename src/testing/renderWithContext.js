import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import {RuntimeContext, StoresContext} from '../hooks/useRuntime';
import {createTestContext} from './createTestContext';

/** Renders element with the services, session and stores of a test context. */
export const renderWithContext = (element, context = createTestContext()) =>
  render(element, {
    wrapper: ({children}) => (
      <RuntimeContext value={context}>
        <StoresContext value={context.stores}>
          <NavigationContainer>{children}</NavigationContainer>
        </StoresContext>
      </RuntimeContext>
    ),
  });
