import {createNavigationContainerRef} from '@react-navigation/native';

/** Navigates from components that render beside the stack. */
export const navigationRef = createNavigationContainerRef();
