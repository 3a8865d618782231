import Building from 'lucide-react-native/icons/building';
import Headset from 'lucide-react-native/icons/headset';
import TreePalm from 'lucide-react-native/icons/tree-palm';

export const ROLE_ICONS = { customer: TreePalm, owner: Building, agent: Headset };
