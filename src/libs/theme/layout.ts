import { Platform } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const SCREEN_MARGIN = SPACING.lg;

export const RADII = { control: 15, button: 20, card: 24, pill: 999 };

export const BUTTON_HEIGHT = 58;
export const TOUCH_TARGET_SIZE = Platform.OS === 'android' ? 48 : 44;

export const SPRING_CONFIG = { duration: 320, dampingRatio: 0.8 };
