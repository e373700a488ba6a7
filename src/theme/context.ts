import {createContext, useContext} from 'react';
import {THEMES} from './themes';

export const ThemeContext = createContext(THEMES.dark);
export const useTheme = () => useContext(ThemeContext);

export const ReducedMotionContext = createContext(false);
export const useReducedMotion = () => useContext(ReducedMotionContext);
