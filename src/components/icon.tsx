import Activity from 'lucide-react-native/icons/activity';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Share from 'lucide-react-native/icons/share';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { type ColorName, colors } from '../theme';

const ICONS = {
  activity: Activity,
  'alarm-clock': AlarmClock,
  'alarm-clock-check': AlarmClockCheck,
  'alarm-clock-off': AlarmClockOff,
  bell: Bell,
  'bell-off': BellOff,
  calendar: Calendar,
  'chart-no-axes-column': ChartNoAxesColumn,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'circle-alert': CircleAlert,
  clock: Clock,
  'file-down': FileDown,
  'file-spreadsheet': FileSpreadsheet,
  info: Info,
  moon: Moon,
  music: Music,
  pencil: Pencil,
  play: Play,
  plus: Plus,
  settings: Settings,
  'shield-check': ShieldCheck,
  smartphone: Smartphone,
  star: Star,
  sun: Sun,
  sunrise: Sunrise,
  sunset: Sunset,
  tag: Tag,
  timer: Timer,
  'trash-2': Trash2,
  'triangle-alert': TriangleAlert,
  share: Share,
  vibrate: Vibrate,
  'volume-2': Volume2,
  x: X,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'secondary' }: IconProps): ReactElement {
  const Glyph = ICONS[name];
  return <Glyph size={size} color={colors[color]} strokeWidth={1.75} aria-hidden />;
}
