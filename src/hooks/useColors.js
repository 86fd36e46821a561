import {useContext} from 'react';
import {palettes} from '../theme/palettes';
import {SchemeContext} from '../theme/SchemeContext';

export const useScheme = () => useContext(SchemeContext);

/** Returns the colour of each token, for props that take no class name. */
export const useColors = () => palettes[useScheme()];
