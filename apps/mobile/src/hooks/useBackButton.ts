import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button while `active`. With no `onPress`, the button does nothing. */
export function useBackButton(active: boolean, onPress?: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!active) return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress?.();
        return true;
      });
      return () => listener.remove();
    }, [active, onPress]),
  );
}
