import { colors } from '../theme/colors';

/** The drawable that the expo-notifications config plugin generates. */
export const NOTIFICATION_ICON = { name: 'notification_icon', color: colors.nap };
