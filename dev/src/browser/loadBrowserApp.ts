import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ComponentType } from 'react';

/** Defined by the canvaskit.js script in index.html. */
declare function CanvasKitInit(): Promise<unknown>;

/** Skia reads the CanvasKit global on import, so the app is imported after it is set. */
export async function loadBrowserApp(): Promise<{ default: ComponentType }> {
  const isSignInPopup = window.opener !== null && maybeCompleteAuthSession().type === 'success';
  if (isSignInPopup) return { default: () => null };

  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
  return import('./BrowserApp');
}
