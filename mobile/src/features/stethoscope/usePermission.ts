import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/features/session/sessionContext';
import { useIsScreenActive } from '@/navigation/useIsScreenActive';
import type { PermissionName } from '@/services/permissions/Permissions';

type PermissionState = 'checking' | 'granted' | 'denied';

/** Prompts at most once per mount, and checks again whenever the user returns to the screen. */
export function usePermission(name: PermissionName, isEnabled = true): PermissionState {
  const { permissions } = useServices();
  const shouldCheck = useIsScreenActive() && isEnabled;
  const [state, setState] = useState<PermissionState>('checking');
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    async function checkPermission(): Promise<void> {
      let status = await permissions.getStatus(name);
      if (status === 'undetermined' && !hasPromptedRef.current) {
        hasPromptedRef.current = true;
        status = await permissions.request(name);
      }
      setState(status === 'granted' ? 'granted' : 'denied');
    }
    if (shouldCheck) void checkPermission();
  }, [permissions, name, shouldCheck]);

  return state;
}
