import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigation for code outside a screen, such as a notification tap or a 401 response. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
