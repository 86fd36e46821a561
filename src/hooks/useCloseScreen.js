import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {useCallback} from 'react';

/**
 * Returns a function that removes this screen from the stack, if it is still there. Call it after
 * a request: by then goBack() may remove another screen, such as a ringing call.
 */
export const useCloseScreen = () => {
  const navigation = useNavigation();
  const {key} = useRoute();

  return useCallback(() => {
    const stack = navigation.getState();
    if (stack.routes.some(route => route.key === key)) {
      navigation.dispatch({
        ...CommonActions.goBack(),
        source: key,
        target: stack.key,
      });
    }
  }, [navigation, key]);
};
