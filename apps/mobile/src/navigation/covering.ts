import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ViewStyle } from 'react-native';

/**
 * Keeps a browser's focus out of a screen that is out of sight. Such a screen stays laid out: a
 * list whose rows measure zero draws all of them, and a burst of photos still needs the camera.
 */
export const OUT_OF_SIGHT = { visibility: 'hidden' } as ViewStyle;

/** Whether another screen of the stack hides this one. The project sheet does not. */
export function useIsCovered(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes }) =>
    routes
      .filter(({ name }) => name !== 'ProjectPicker')
      .slice(0, -1)
      .some((route) => route.key === key),
  );
}
