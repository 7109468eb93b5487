import { openTimetable } from '@offline-transit/timetable/queries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { connectDownload } from '@/core/database/sqlite';
import type { ScheduleDevice } from '../domain/schedule-file';

const RECORD = 'installed-schedule';

/** The language of the app's own words, for a feed that lacks the device's. */
const APP_LANGUAGE = 'en';

export const deviceSchedules: ScheduleDevice = {
  readRecord: () => AsyncStorage.getItem(RECORD),
  writeRecord: (text) => AsyncStorage.setItem(RECORD, text),
  connect: (name, bytes) =>
    connectDownload(name, bytes, async (sql) => ({
      timetable: await openTimetable(sql, [
        ...getLocales().map(({ languageTag }) => languageTag),
        APP_LANGUAGE,
      ]),
    })),
};
