import AsyncStorage from '@react-native-async-storage/async-storage';

import { NativeTimePicker } from '@/components/settings/NativeTimePicker';
import type { AppServices } from '@/services/appServices';
import { createExpoAudioPlayer } from '@/services/expoAudioPlayer';
import { createExpoReminderScheduler } from '@/services/expoReminderScheduler';

export const deviceServices: AppServices = {
  storage: AsyncStorage,
  reminderScheduler: createExpoReminderScheduler(),
  audioPlayer: createExpoAudioPlayer(),
  TimePicker: NativeTimePicker,
};
