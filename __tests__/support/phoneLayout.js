// Import before any screen: it gives the window and every list the size of a phone.
import '@shopify/flash-list/jestSetup';

import {Dimensions} from 'react-native';

const PHONE = {width: 390, height: 844, scale: 2, fontScale: 1};

Dimensions.set({window: PHONE, screen: PHONE});
