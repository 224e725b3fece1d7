type Point = readonly [x: number, y: number];
type Fill = string | CanvasGradient;

export interface Brush {
  /** The same run of numbers on every launch, so the picture is the same too. */
  between(low: number, high: number): number;
  /** Runs from top to bottom. */
  fade(top: number, bottom: number, colors: string[]): CanvasGradient;
  box(fill: Fill, x: number, y: number, width: number, height: number): void;
  oval(fill: Fill, x: number, y: number, radiusX: number, radiusY: number): void;
  shape(fill: Fill, ...corners: Point[]): void;
  line(color: string, width: number, ...points: Point[]): void;
  /** A patch that thins out towards its edge. `color` is `#RRGGBB`. */
  haze(color: string, x: number, y: number, radius: number): void;
}

export function createBrush(canvas: OffscreenCanvas): Brush {
  const context = canvas.getContext('2d', { alpha: false })!;
  let seed = 7;

  function trace(points: Point[]): void {
    context.beginPath();
    points.forEach((point) => context.lineTo(...point));
  }

  function fillWith(fill: Fill): void {
    context.fillStyle = fill;
    context.fill();
  }

  const oval: Brush['oval'] = (fill, x, y, radiusX, radiusY) => {
    context.beginPath();
    context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
    fillWith(fill);
  };

  return {
    oval,
    between(low, high) {
      seed = (seed * 48_271) % 2_147_483_647;
      return low + ((high - low) * seed) / 2_147_483_647;
    },
    fade(top, bottom, colors) {
      const gradient = context.createLinearGradient(0, top, 0, bottom);
      colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
      return gradient;
    },
    box(fill, ...bounds) {
      context.fillStyle = fill;
      context.fillRect(...bounds);
    },
    shape(fill, ...corners) {
      trace(corners);
      fillWith(fill);
    },
    line(color, width, ...points) {
      trace(points);
      Object.assign(context, {
        strokeStyle: color,
        lineWidth: width,
        lineJoin: 'round',
        lineCap: 'round',
      });
      context.stroke();
    },
    haze(color, x, y, radius) {
      context.setTransform(1, 0, 0, 0.4, x, y);
      const gradient = context.createRadialGradient(0, 0, 0, 0, 0, radius);
      gradient.addColorStop(0, `${color}59`);
      gradient.addColorStop(1, `${color}00`);
      oval(gradient, 0, 0, radius, radius);
      context.resetTransform();
    },
  };
}
