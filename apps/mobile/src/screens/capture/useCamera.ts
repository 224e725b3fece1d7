import { useCallback, useState } from 'react';
import { useApp } from '../../hooks/useApp';
import type { CameraAbilities, ViewfinderProps } from '../../services';

type Setup = Pick<ViewfinderProps, 'mode' | 'facing' | 'active' | 'withSound'>;

interface Wishes extends Omit<Setup, 'facing'> {
  /** Photos are still being taken or a video runs, so a new set-up has to wait. */
  inUse: boolean;
  onScreen: boolean;
}

export interface CameraControls {
  viewfinder: ViewfinderProps;
  status: 'starting' | 'ready' | 'failed';
  abilities: CameraAbilities | null;
  /** Changes with `restart`. */
  attempt: number;
  restart(): void;
  flip(): void;
  setTorch(on: boolean): void;
  setZoom(zoom: number): void;
}

const sessionOf = ({ mode, facing, active }: Setup): string => `${mode} ${facing} ${active}`;

export function useCamera({ inUse, onScreen, ...wishes }: Wishes): CameraControls {
  const { reportError } = useApp().services;
  const [facing, setFacing] = useState<Setup['facing']>('back');
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(1);
  const [attempt, setAttempt] = useState(0);
  const [abilities, setAbilities] = useState<CameraAbilities | null>(null);
  const [status, setStatus] = useState<CameraControls['status']>('starting');

  const wanted = { ...wishes, facing };
  const [applied, setApplied] = useState(wanted);
  const settled = sessionOf(wanted) === sessionOf(applied);
  if (!inUse && (!settled || wanted.withSound !== applied.withSound)) setApplied(wanted);

  const setup = { ...applied, active: applied.active && onScreen };
  const session = `${sessionOf(setup)} ${attempt}`;
  const [startedSession, setStartedSession] = useState(session);
  if (session !== startedSession) {
    setStartedSession(session);
    setStatus('starting');
  }

  const onReady = useCallback((found: CameraAbilities) => {
    setAbilities(found);
    setStatus('ready');
  }, []);
  const onError = useCallback(
    (error: unknown) => {
      reportError(error);
      setStatus('failed');
    },
    [reportError],
  );

  return {
    viewfinder: { ...setup, torch, zoom, onReady, onError },
    status: settled ? status : 'starting',
    abilities,
    attempt,
    restart: () => setAttempt(attempt + 1),
    flip() {
      setFacing(facing === 'back' ? 'front' : 'back');
      setTorch(false);
      setZoom(1);
    },
    setTorch,
    setZoom,
  };
}
