import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `active`. With no `onPress`, the button does nothing. */
export function useBackButton(active: boolean, onPress?: () => void): void {
  // Sign-in is outside the navigator.
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (screen && !screen.isFocused()) return false;
      onPress?.();
      return true;
    });
    return () => listener.remove();
  }, [active, onPress, screen]);
}
