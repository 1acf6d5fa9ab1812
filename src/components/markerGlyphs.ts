import type {LucideIcon} from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beer from 'lucide-react-native/icons/beer';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Cross from 'lucide-react-native/icons/cross';
import Fish from 'lucide-react-native/icons/fish';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Landmark from 'lucide-react-native/icons/landmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Sandwich from 'lucide-react-native/icons/sandwich';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Soup from 'lucide-react-native/icons/soup';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Tent from 'lucide-react-native/icons/tent';
import TramFront from 'lucide-react-native/icons/tram-front';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';

import type {MarkerIconId} from '@/models/markerIcons';

export const MARKER_GLYPHS: Record<MarkerIconId, LucideIcon> = {
  pin: MapPin,
  star: Star,
  heart: Heart,
  flag: Flag,
  home: House,
  work: BriefcaseBusiness,
  people: Users,
  check: Check,
  warning: TriangleAlert,
  idea: Lightbulb,
  bookmark: Bookmark,
  event: Calendar,
  restaurant: Utensils,
  coffee: Coffee,
  bakery: Croissant,
  pizza: Pizza,
  noodles: Soup,
  sandwich: Sandwich,
  seafood: Fish,
  iceCream: IceCreamCone,
  cake: CakeSlice,
  beer: Beer,
  wine: Wine,
  cocktail: Martini,
  hotel: BedDouble,
  airport: Plane,
  train: TramFront,
  car: CarFront,
  boat: Sailboat,
  viewpoint: Camera,
  park: Trees,
  mountain: Mountain,
  camping: Tent,
  beach: TreePalm,
  cycling: Bike,
  hiking: Footprints,
  shop: ShoppingBag,
  market: Store,
  museum: Landmark,
  books: BookOpen,
  music: Music,
  art: Palette,
  health: Cross,
  fuel: Fuel,
  parking: SquareParking,
  bank: Banknote,
  school: GraduationCap,
  repair: Wrench,
};
