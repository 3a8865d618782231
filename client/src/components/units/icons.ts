import type { Amenity, Category } from '@chalet/core/wire/units';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Crown from 'lucide-react-native/icons/crown';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Flame from 'lucide-react-native/icons/flame';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MoonStar from 'lucide-react-native/icons/moon-star';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Shirt from 'lucide-react-native/icons/shirt';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sofa from 'lucide-react-native/icons/sofa';
import Speaker from 'lucide-react-native/icons/speaker';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Theater from 'lucide-react-native/icons/theater';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wifi from 'lucide-react-native/icons/wifi';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  chalet: TreePalm,
  pitch: Volleyball,
  hall: PartyPopper,
};

export const AMENITY_ICONS: Record<Amenity, LucideIcon> = {
  pool: WavesLadder,
  wifi: Wifi,
  parking: SquareParking,
  air_conditioning: Snowflake,
  kitchen: CookingPot,
  bbq: Flame,
  majlis: Sofa,
  garden: Trees,
  playground: FerrisWheel,
  prayer_room: MoonStar,
  floodlights: Lightbulb,
  changing_rooms: Shirt,
  showers: ShowerHead,
  seating: Armchair,
  stage: Theater,
  sound_system: Speaker,
  catering: Utensils,
  bridal_suite: Crown,
};
