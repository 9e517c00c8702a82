import Ban from 'lucide-react-native/icons/ban';
import Droplets from 'lucide-react-native/icons/droplets';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** The icon and theme tone of each issue type. */
export const ISSUE_TYPE_APPEARANCE = {
  stain: {icon: Droplets, tone: 'warning'},
  damage: {icon: TriangleAlert, tone: 'danger'},
  excluded: {icon: Ban, tone: 'neutral'},
  attention: {icon: Flag, tone: 'info'},
};
