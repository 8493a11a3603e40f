import type { User } from '@thrum/core/records';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import type { Account } from '@/services/auth/account';
import { api } from '@/store/api';
import { AccountContext, UserContext, useServices, useSessionManager } from '@/store/contexts';
import { createStore } from '@/store/createStore';

interface AccountProviderProps {
  user: User;
  account: Account;
  children: ReactNode;
}

/** Provides the signed-in account, and keeps its records and profile in sync while mounted. */
export function AccountProvider({ user, account, children }: AccountProviderProps): ReactElement {
  const services = useServices();
  const sessionManager = useSessionManager();
  const [store] = useState(() => createStore({ ...account, services }));

  useEffect(() => {
    account.sync.setForeground(true);
    void sessionManager.refreshProfile();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      account.sync.setForeground(appState === 'active');
      if (appState === 'active') void sessionManager.refreshProfile();
    });
    const unsubscribeFromNetwork = services.network.subscribe((isConnected) => {
      if (isConnected) void sessionManager.refreshProfile();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      account.sync.setForeground(false);
      store.dispatch(api.util.resetApiState());
    };
  }, [account, services, sessionManager, store]);

  return (
    <AccountContext value={account}>
      <UserContext value={user}>
        <Provider store={store}>{children}</Provider>
      </UserContext>
    </AccountContext>
  );
}
