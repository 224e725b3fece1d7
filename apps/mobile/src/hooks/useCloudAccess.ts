import { type CloudAccess, cloudAccessOf } from '@sitecairn/capture-core';
import { useStore } from 'zustand';
import { useApp } from './useApp';

export function useCloudAccess(): CloudAccess {
  const { profile, settings } = useApp().account;
  return cloudAccessOf(useStore(profile), useStore(settings));
}
