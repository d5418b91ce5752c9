import { useIsFocused } from '@react-navigation/native';
import { Platform } from 'react-native';

/** In a browser, a screen behind another is taken out of the layout. A phone keeps it there. */
export const useIsCovered = () => !useIsFocused() && Platform.OS === 'web';
