import { createApp } from '@yukgak/mobile/src/app/createApp';
import { useEffect, useState } from 'react';
import type { ComponentType, ReactElement } from 'react';

import { createDevServices } from './createDevServices';
import { DevBar } from './DevBar';
import { DevPanel } from './DevPanel';
import { loadDevSettings } from './devSettings';

export function createDevApp(): ComponentType {
  const App = createApp(createDevServices());
  const settingsLoaded = loadDevSettings();

  return function DevApp(): ReactElement | null {
    const [isLoaded, setIsLoaded] = useState(false);
    useEffect(() => void settingsLoaded.then(() => setIsLoaded(true)), []);
    if (!isLoaded) return null;
    return (
      <App>
        <DevBar />
        <DevPanel />
      </App>
    );
  };
}
