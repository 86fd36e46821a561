import {StackActions, useNavigation, useRoute} from '@react-navigation/native';

/**
 * Returns `replaceWithThread(conversationId)` for the current screen. After an
 * await, `navigation.replace` would replace the top screen, such as a ringing call.
 */
export const useReplaceWithThread = () => {
  const navigation = useNavigation();
  const route = useRoute();

  return conversationId =>
    navigation.dispatch({
      ...StackActions.replace('Thread', {conversationId}),
      source: route.key,
      target: navigation.getState().key,
    });
};
