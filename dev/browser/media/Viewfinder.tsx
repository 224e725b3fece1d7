import type { CameraAbilities, ViewfinderProps } from '@sitecairn/mobile';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { lens, openLens, project } from './lens';

const ABILITIES: CameraAbilities = { hasTorch: true, canFlip: true, minZoom: 1, maxZoom: 5 };

/** Works the lens as the viewfinder does, and draws nothing. */
export function BlankViewfinder({
  mode,
  active,
  facing,
  torch,
  zoom,
  withSound,
  onReady,
}: ViewfinderProps): null {
  const reportReady = useEffectEvent(() => onReady(ABILITIES));

  useEffect(() => lens.setState({ torch, zoom, withSound }), [torch, zoom, withSound]);
  useEffect(() => (active ? openLens(facing) : undefined), [active, facing]);
  useEffect(() => {
    if (!active) return;
    // A real camera is never ready within the render that configures it.
    const timer = setTimeout(() => reportReady());
    return () => clearTimeout(timer);
  }, [active, facing, mode]);
  return null;
}

export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { active } = props;
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => (active && canvas.current ? project(canvas.current) : undefined), [active]);

  return (
    <>
      <BlankViewfinder {...props} />
      <canvas
        ref={canvas}
        aria-hidden
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </>
  );
}
