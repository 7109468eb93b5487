export { Banner, type BannerProps } from './banner';
export {
  Button,
  IconButton,
  type ButtonProps,
  type IconButtonProps,
} from './button';
export { chipsFitting } from './chips-fitting';
export { ClockTime, TimedText } from './clock-time';
export { DottedStop } from './dotted-stop';
export { DownloadProgress } from './download-progress';
export { EmptyState, ReadFailed } from './empty-state';
export { FailureBanner } from './failure-banner';
export {
  Card,
  Column,
  Ground,
  Inline,
  Screen,
  ScreenHead,
  ScrollScreen,
  Section,
  useListFoot,
  useWide,
} from './layout';
export {
  LineChip,
  LineChips,
  LineMarker,
  VEHICLE_ICONS,
  markerRows,
} from './line-chip';
export { MODE_ICONS, ModeSwitch, otherModeAction } from './mode-switch';
export { NextDepartures } from './next-departures/next-departures';
export { Note } from './note';
export { NoticeHost } from './notice';
export { MomentPicker } from './pickers/moment-picker';
export { Chevron, RoundIcon, Row } from './row';
export {
  CoverageNotes,
  EditionNote,
  NotCovered,
  SYNC,
  UnusualNote,
  ZoneNote,
} from './schedule-notes';
export { SearchCard } from './search-card';
export { Segments } from './segments';
export { Sheet } from './sheet';
export { Tag } from './tag';
export { Tap } from './tap';
export { TapArea } from './tap-area';
export { Text, type TextProps, type Tone } from './text';
export { TimedStop } from './timed-stop';
export { TitleCard, goBack } from './title-card';
export { WaitText } from './wait-text';
export { WorkBar } from './work-bar';
export { List } from './list';
export { Unanswered } from './unanswered';
export { GroupLabel } from './group-label';
