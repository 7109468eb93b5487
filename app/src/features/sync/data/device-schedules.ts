import { openTimetable } from '@offline-transit/timetable/queries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { sqlite } from '@/core/database/sqlite';
import { logCause } from '@/core/domain';
import type { ScheduleDevice } from '../domain/schedule-file';

const RECORD = 'installed-schedule';

/** The language of the app's own words, for a feed that lacks the device's. */
const APP_LANGUAGE = 'en';

export const deviceSchedules: ScheduleDevice = {
  readRecord: () => AsyncStorage.getItem(RECORD),
  writeRecord: (text) => AsyncStorage.setItem(RECORD, text),
  async connect(name, bytes) {
    const database = await sqlite.get().openDownload(name, bytes);
    const close = (): Promise<void> => database.closeAsync().catch(logCause);
    try {
      const timetable = await openTimetable(
        {
          all: (query, params = []) => database.getAllAsync(query, [...params]),
          exec: (script) => database.execAsync(script),
        },
        [...getLocales().map(({ languageTag }) => languageTag), APP_LANGUAGE],
      );
      return { timetable, close };
    } catch (error) {
      await close();
      throw error;
    }
  },
};
