import {createContext} from 'react';

/** The colour scheme of the enclosing ThemeScope. */
export const SchemeContext = createContext('light');
