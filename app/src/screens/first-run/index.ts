export {
  CrashScreen,
  LaunchFailedScreen,
  NotFoundScreen,
  NotLoadedScreen,
  OtherTabScreen,
} from './dead-ends';
export { FirstRunScreen } from './first-run-screen';
