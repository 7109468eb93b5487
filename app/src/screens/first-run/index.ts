export {
  CrashScreen,
  LaunchFailedScreen,
  NotFoundScreen,
  OtherTabScreen,
} from './dead-ends';
export { FirstRunScreen } from './first-run-screen';
