import { type ReactNode, useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/services';

import { switchUserType } from './devBilling';
import { registerLaunchOptionMenu } from './devMenu';
import { createDevServices } from './devServices';
import { type LaunchOptions, parseLaunchUrl } from './launchOptions';
import { seedSessionLogs } from './sampleLogs';

/** Starts App with the launch URL's options, and restarts it after each dev menu selection. */
export function DevApp(): ReactNode {
  const [launch, setLaunch] = useState<{ key: number; services: Services } | null>(null);

  useEffect(() => {
    let options: LaunchOptions = {};

    async function launchApp(changedOptions: LaunchOptions): Promise<void> {
      options = { ...options, ...changedOptions };
      await switchUserType(options.userType);
      if (options.logCount) await seedSessionLogs(options.logCount);
      setLaunch({ key: Date.now(), services: createDevServices(options) });
    }

    void Linking.getInitialURL().then(parseLaunchUrl).then(launchApp);
    if (Platform.OS !== 'web') void registerLaunchOptionMenu((option) => void launchApp(option));
  }, []);

  return launch && <App key={launch.key} services={launch.services} />;
}
