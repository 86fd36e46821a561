import {vars} from 'nativewind';
import {View} from 'react-native';
import {getColorVariables} from './palettes';
import {SchemeContext} from './SchemeContext';

const VARIABLES_BY_SCHEME = {
  light: vars(getColorVariables('light')),
  dark: vars(getColorVariables('dark')),
};

/** Applies scheme to the class names and useColors() of its descendants. */
const ThemeScope = ({scheme, className = 'flex-1', children}) => (
  <SchemeContext value={scheme}>
    <View className={className} style={VARIABLES_BY_SCHEME[scheme]}>
      {children}
    </View>
  </SchemeContext>
);

export default ThemeScope;
