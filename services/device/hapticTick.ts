import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, `selectionAsync` is a long buzz that ignores the system's setting for touch feedback. */
export function hapticTick(): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync());
}
