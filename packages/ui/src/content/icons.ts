// Imported one by one, because the package's index would put every icon in the bundle.
import Activity from 'lucide-react-native/icons/activity';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Calendar from 'lucide-react-native/icons/calendar';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleExclamationPoint from 'lucide-react-native/icons/circle-exclamation-point';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Copy from 'lucide-react-native/icons/copy';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Equal from 'lucide-react-native/icons/equal';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Kayak from 'lucide-react-native/icons/kayak';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import PersonArmsSpread from 'lucide-react-native/icons/person-arms-spread';
import PersonCycling from 'lucide-react-native/icons/person-cycling';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Scan from 'lucide-react-native/icons/scan';
import Search from 'lucide-react-native/icons/search';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Share from 'lucide-react-native/icons/share';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Weight from 'lucide-react-native/icons/weight';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

export const ICONS = {
  'activity': Activity,
  'arrow-down': ArrowDown,
  'arrow-up': ArrowUp,
  'arrow-up-down': ArrowUpDown,
  'ban': Ban,
  'bell': Bell,
  'biceps-flexed': BicepsFlexed,
  'bluetooth': Bluetooth,
  'bluetooth-off': BluetoothOff,
  'calendar': Calendar,
  'camera-off': CameraOff,
  'chart-no-axes-column': ChartNoAxesColumn,
  'check': Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevrons-right': ChevronsRight,
  'circle': Circle,
  'circle-check': CircleCheck,
  'circle-exclamation-point': CircleExclamationPoint,
  'cloud-download': CloudDownload,
  'copy': Copy,
  'dumbbell': Dumbbell,
  'ellipsis': Ellipsis,
  'equal': Equal,
  'eye': Eye,
  'eye-off': EyeOff,
  'feather': Feather,
  'flag': Flag,
  'footprints': Footprints,
  'heart-pulse': HeartPulse,
  'house': House,
  'info': Info,
  'kayak': Kayak,
  'key-round': KeyRound,
  'layers': Layers,
  'log-out': LogOut,
  'mail': Mail,
  'message-circle': MessageCircle,
  'minus': Minus,
  'moon': Moon,
  'mountain-snow': MountainSnow,
  'pause': Pause,
  'pencil': Pencil,
  'person-arms-spread': PersonArmsSpread,
  'person-cycling': PersonCycling,
  'play': Play,
  'plus': Plus,
  'refresh-cw': RefreshCw,
  'repeat': Repeat,
  'scan': Scan,
  'search': Search,
  'send-horizontal': SendHorizontal,
  'share': Share,
  'skip-forward': SkipForward,
  'sliders-horizontal': SlidersHorizontal,
  'sparkles': Sparkles,
  'square': Square,
  'switch-camera': SwitchCamera,
  'target': Target,
  'timer': Timer,
  'trash': Trash,
  'trending-up': TrendingUp,
  'user': User,
  'users': Users,
  'video': Video,
  'volume-2': Volume2,
  'waves-ladder': WavesLadder,
  'weight': Weight,
  'wifi-off': WifiOff,
  'wind': Wind,
  'x': X,
  'zap': Zap,
};
