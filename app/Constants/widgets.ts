export const WIDGET_KINDS = ['current', 'hourly', 'daily'] as const;

/** The receiver classes. Renaming one removes its widgets from users' home screens. */
export const ANDROID_WIDGET_NAMES = {
  current: 'CurrentWeather',
  hourly: 'HourlyForecast',
  daily: 'DailyForecast',
} as const;

export const APP_GROUP_ID = 'group.app.echotop';

/** The files that the app shares with the iOS extensions. The directory is not backed up. */
export const APP_GROUP_FILES = {
  directory: 'Library/Caches/Widgets',
  snapshot: 'snapshot.json',
  travelState: 'travel-state.json',
  travelForecast: 'travel-forecast.json',
  travelAlerts: 'travel-alerts.json',
} as const;

export const WIDGET_RADIUS = 22;

/** Both have a contrast of 7:1 with white text. */
export const WIDGET_WARNING_COLORS = { extreme: '#A81C1C', other: '#9E3500' } as const;

export const WIDGET_FONTS = {
  light: 'HostGrotesk_300Light',
  regular: 'HostGrotesk_400Regular',
  semibold: 'HostGrotesk_600SemiBold',
} as const;

export const WIDGET_TEXT_STYLES = {
  normal: { color: '#FFFFFF' },
  warning: { color: '#15171A', backgroundColor: '#F5C84B', borderRadius: 5, paddingHorizontal: 4 },
} as const;
