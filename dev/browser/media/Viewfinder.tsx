import type { CameraAbilities, ViewfinderProps } from '@sitecairn/mobile';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { lens, openLens, project } from './lens';

const ABILITIES: CameraAbilities = { hasTorch: true, canFlip: true, minZoom: 1, maxZoom: 5 };

export function Viewfinder({
  mode,
  active,
  facing,
  torch,
  zoom,
  withSound,
  onReady,
}: ViewfinderProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const reportReady = useEffectEvent(() => onReady(ABILITIES));

  useEffect(() => lens.setState({ torch, zoom, withSound }), [torch, zoom, withSound]);
  useEffect(() => (active ? openLens(facing) : undefined), [active, facing]);
  useEffect(() => (active && canvas.current ? project(canvas.current) : undefined), [active]);
  useEffect(() => {
    if (!active) return;
    // A real camera is never ready within the render that configures it.
    const timer = setTimeout(() => reportReady());
    return () => clearTimeout(timer);
  }, [active, facing, mode]);

  return (
    <canvas
      ref={canvas}
      aria-hidden
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
