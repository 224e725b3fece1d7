import { colors, sizes } from '@sitecairn/design-tokens';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import FileX from 'lucide-react-native/icons/file-x';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Mic from 'lucide-react-native/icons/mic';
import Monitor from 'lucide-react-native/icons/monitor';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signal from 'lucide-react-native/icons/signal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import Watch from 'lucide-react-native/icons/watch';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo } from 'react';
import { View } from 'react-native';

const ICONS = {
  account: UserRound,
  assistant: MessageCircleQuestionMark,
  audio: Mic,
  back: ChevronLeft,
  backedUp: CloudCheck,
  calendar: CalendarDays,
  calendarAdd: CalendarPlus,
  check: Check,
  clock: Clock,
  close: X,
  cloud: Cloud,
  cloudOff: CloudOff,
  computer: Monitor,
  copy: Copy,
  delete: Trash2,
  done: CircleCheck,
  enlarge: Maximize2,
  expand: ChevronDown,
  flip: SwitchCamera,
  folder: Folder,
  freeUp: Eraser,
  info: Info,
  library: Images,
  location: LocateFixed,
  lock: Lock,
  mobileData: Signal,
  next: ChevronRight,
  noCamera: CameraOff,
  noFile: FileX,
  noLocation: MapPinOff,
  offline: WifiOff,
  pause: Pause,
  phone: Smartphone,
  photo: Camera,
  photoCopy: ImagePlus,
  play: Play,
  recovery: LifeBuoy,
  refile: FolderInput,
  retry: RotateCw,
  search: Search,
  server: Server,
  settings: Settings,
  share: Share2,
  signOut: LogOut,
  storage: HardDrive,
  subscription: BadgeCheck,
  torch: Zap,
  torchOff: ZapOff,
  transfers: ArrowUpDown,
  upload: CloudUpload,
  verify: ShieldCheck,
  video: Video,
  warning: TriangleAlert,
  watch: Watch,
  waveform: AudioLines,
  wifi: Wifi,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  size: number;
  color?: string;
}

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size, color = colors.ink }: Props) {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={sizes.iconStroke} />
    </View>
  );
});
