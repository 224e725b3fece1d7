import { markColors } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

/** The cairn of `assets/mark.svg`, from which the app icon is made. */
export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path fill={markColors.base} d="M8 50c0-6 9-9.5 23-9.5S56 43 56 49s-9 9-24 9S8 56 8 50Z" />
      <Path
        fill={markColors.middle}
        d="M16 31.5c-.6-5 6-8.2 16-9.2s17 .9 17.5 5.7S43 36 33 37s-16.4-.7-17-5.5Z"
      />
      <Path
        fill={markColors.top}
        d="M22 12c.6-4.2 4.5-6.6 10-5.9s9.5 3.7 9 7.9-4.8 5.4-10.3 4.9S21.4 16.2 22 12Z"
      />
    </Svg>
  );
}
