import { createContext, type PropsWithChildren, useContext, useState } from 'react';

import type { Services } from '../services/Services';
import { createStores, type Stores } from '../stores/createStores';

const AppContext = createContext<{ services: Services; stores: Stores } | null>(null);

export function AppProvider({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [value] = useState(() => ({ services, stores: createStores(services) }));
  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext() {
  const value = useContext(AppContext);
  if (value === null) throw new Error('useServices and useStores must be called inside AppProvider');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
