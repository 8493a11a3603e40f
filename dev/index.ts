import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';

const DevelopmentApp = lazy(() =>
  process.env.EXPO_OS === 'web'
    ? import('./src/browser/loadBrowserApp').then(({ loadBrowserApp }) => loadBrowserApp())
    : import('./src/phone/PhoneApp'),
);

registerRootComponent(() => createElement(Suspense, null, createElement(DevelopmentApp)));
