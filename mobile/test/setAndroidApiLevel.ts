import { Platform } from 'react-native';

/** Has no effect under the iOS preset. */
export function setAndroidApiLevel(apiLevel: number) {
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
