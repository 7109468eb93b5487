export { Banner, type Action } from './banner';
export { Button, IconButton } from './button';
export { DottedStop } from './dotted-stop';
export { EmptyState, ReadFailed } from './empty-state';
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
} from './layout';
export { LineChip, LineChips, LineIcon, lineName } from './line-chip';
export { MODE_ICONS, ModeSwitch } from './mode-switch';
export { NoticeHost, showNotice } from './notice';
export { MomentPicker } from './pickers/moment-picker';
export { Chevron, RoundIcon, Row } from './row';
export {
  CoverageNotes,
  NotCovered,
  OutdatedBanner,
  ZoneNote,
} from './schedule-notes';
export { SearchCard } from './search-card';
export { Segments } from './segments';
export { Sheet } from './sheet';
export { Tag, type TagProps } from './tag';
export { Tap } from './tap';
export { Text, type Tone } from './text';
export { TitleCard, goBack } from './title-card';
export { WorkBar } from './work-bar';
export { List } from './list';
export { Unanswered } from './unanswered';
export { GroupLabel } from './group-label';
