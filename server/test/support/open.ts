import { openScheduleFile } from '../../src/release/open-schedule';
import { compileFeeds, type CompileOptions, type FeedInput } from './compile';

const closers: (() => void)[] = [];

/** Compiles and opens. The file is closed when the test file ends. */
export async function openFeeds(
  input: FeedInput | FeedInput[],
  options?: CompileOptions,
  languages?: string[],
) {
  const compiled = await compileFeeds(input, options);
  const { timetable, close } = await openScheduleFile(compiled.file, languages);
  closers.push(close);
  return { ...compiled, timetable };
}

afterAll(() => closers.forEach((close) => close()));
