import {
  cameraColors,
  colors,
  pageGradient,
  radii,
  shadows,
  spacing,
  typography,
} from '@sitecairn/design-tokens';
import './theme.css';

/** Makes design tokens into CSS variables, such as `--color-ink` and `--type-body`. */
function publish<T>(prefix: string, tokens: Record<string, T>, toCss: (token: T) => string): void {
  for (const [name, token] of Object.entries(tokens)) {
    document.documentElement.style.setProperty(`--${prefix}-${name}`, toCss(token));
  }
}

publish('color', colors, String);
publish('camera', cameraColors, String);
publish('shadow', shadows, String);
publish('space', spacing, (size) => `${size}px`);
publish('radius', radii, (size) => `${size}px`);
publish('type', typography, (type) => `${type.fontSize}px/${type.lineHeight}px ${type.fontFamily}`);
publish(
  'gradient',
  { page: pageGradient },
  (stops) =>
    `linear-gradient(135deg, ${stops.map(({ color, offset }) => `${color} ${offset * 100}%`)})`,
);
