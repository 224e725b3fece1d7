import { useContext } from 'react';
import { AppContext, type AppParts } from '../stores/app-parts';

export function useApp(): AppParts {
  const parts = useContext(AppContext);
  if (!parts) throw new Error('This screen needs a signed-in account.');
  return parts;
}
