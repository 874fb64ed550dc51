import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

// The two halves of `modules/phone-system`, which does what no library of ours does.

type IosSystem = { excludeFromBackups: (folderUri: string) => void };

type AndroidSystem = {
  canScheduleExactAlarms: () => boolean;
  openExactAlarmSettings: () => void;
  lowerOtherAudio: () => void;
  restoreOtherAudio: () => void;
  /** Where the privacy link in Health Connect's own screens leads. */
  setPrivacyPolicyUrl: (url: string) => void;
};

export const iosSystem =
  Platform.OS === 'ios' ? requireNativeModule<IosSystem>('PhoneSystem') : null;

export const androidSystem =
  Platform.OS === 'android' ? requireNativeModule<AndroidSystem>('PhoneSystem') : null;
