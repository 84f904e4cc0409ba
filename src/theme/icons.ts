import Archive from 'lucide-react-native/icons/archive';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';

/** Icons by what they mean here. */
export const icons = {
  archive: Archive,
  back: ChevronLeft,
  blank: CircleDashed,
  box: Square,
  boxChecked: SquareCheck,
  celebrate: PartyPopper,
  check: Check,
  close: X,
  conceal: EyeOff,
  delete: Trash,
  enlarge: ZoomIn,
  exam: Timer,
  expand: ChevronDown,
  external: ExternalLink,
  finish: Flag,
  forward: ChevronRight,
  guide: ClipboardList,
  home: House,
  info: Info,
  law: Scale,
  marathon: Route,
  mistakes: RotateCcw,
  noImage: ImageOff,
  noResults: SearchX,
  note: NotebookPen,
  offline: WifiOff,
  open: Circle,
  pause: CirclePause,
  questions: ListChecks,
  recheck: RotateCcwClock,
  resume: CirclePlay,
  reveal: Eye,
  right: CircleCheck,
  search: Search,
  settings: Settings,
  star: Star,
  statistics: ChartLine,
  target: Target,
  topics: Layers,
  training: GraduationCap,

  update: RefreshCw,
  warning: TriangleAlert,
  wrong: CircleX,
} as const;

export type IconName = keyof typeof icons;
