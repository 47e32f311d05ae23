import { registerDevMenuItems } from 'expo-dev-client';

import { LAUNCH_OPTION_VALUES, type LaunchOptions, parseLaunchOptions } from './launchOptions';

/** Adds one item to Expo's dev menu for each value of each launch option. */
export function registerLaunchOptionMenu(onSelect: (option: LaunchOptions) => void): Promise<void> {
  return registerDevMenuItems(
    Object.entries(LAUNCH_OPTION_VALUES).flatMap(([name, values]) =>
      values.map((value) => ({
        name: `${name}: ${value}`,
        shouldCollapse: true,
        callback: () => onSelect(parseLaunchOptions({ [name]: value })),
      })),
    ),
  );
}
