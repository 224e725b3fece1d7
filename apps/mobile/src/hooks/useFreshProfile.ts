import { CREDITS_PER_MONTH, CREDITS_PER_WEEK, type User } from '@sitecairn/contracts';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useApp } from './useApp';

/** The user as last known, fetched again as the screen opens: another phone may have changed them. */
export function useFreshProfile(): User {
  const { profile } = useApp().account;
  useQuery({ queryKey: ['profile'], queryFn: () => profile.refresh().then(() => null) });
  return useStore(profile);
}

/** The week never has more than the month has left. */
export function creditsLeft(user: User): { month: number; week: number } {
  const month = user.subscriptionActive ? CREDITS_PER_MONTH - user.creditsMonth : 0;
  return { month, week: Math.min(month, CREDITS_PER_WEEK - user.creditsWeekUsed) };
}
