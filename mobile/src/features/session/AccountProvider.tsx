import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import type { Account } from '@/services/auth/account';
import { api } from '@/store/api';
import { AccountContext, ClinicContext, useServices } from '@/store/contexts';
import { createStore } from '@/store/createStore';

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

/** Provides the signed-in account, and keeps it in sync while mounted. */
export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  const services = useServices();
  const clinic = useSyncExternalStore(account.clinic.subscribe, account.clinic.getState);
  const [store] = useState(() => createStore({ ...account, services }));

  useEffect(() => {
    account.sync.setForeground(true);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      account.sync.setForeground(appState === 'active');
    });
    return () => {
      appStateSubscription.remove();
      account.sync.setForeground(false);
      store.dispatch(api.util.resetApiState());
    };
  }, [account, store]);

  return (
    <AccountContext value={account}>
      <ClinicContext value={clinic}>
        <Provider store={store}>{children}</Provider>
      </ClinicContext>
    </AccountContext>
  );
}
