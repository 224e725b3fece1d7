import type { User } from '@sitecairn/contracts';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useApp } from './useApp';

/** The user as last known, fetched again as the screen opens: another phone may have changed them. */
export function useFreshProfile(): User {
  const { profile } = useApp().account;
  useQuery({ queryKey: ['profile'], queryFn: () => profile.refresh().then(() => null) });
  return useStore(profile);
}
