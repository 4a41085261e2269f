import clearDay from '@meteocons/svg-static/fill/clear-day.svg';
import clearNight from '@meteocons/svg-static/fill/clear-night.svg';
import drizzle from '@meteocons/svg-static/fill/drizzle.svg';
import fog from '@meteocons/svg-static/fill/fog.svg';
import mostlyClearDay from '@meteocons/svg-static/fill/mostly-clear-day.svg';
import mostlyClearNight from '@meteocons/svg-static/fill/mostly-clear-night.svg';
import overcast from '@meteocons/svg-static/fill/overcast.svg';
import partlyCloudyDay from '@meteocons/svg-static/fill/partly-cloudy-day.svg';
import showersDay from '@meteocons/svg-static/fill/partly-cloudy-day-rain.svg';
import partlyCloudyNight from '@meteocons/svg-static/fill/partly-cloudy-night.svg';
import showersNight from '@meteocons/svg-static/fill/partly-cloudy-night-rain.svg';
import rain from '@meteocons/svg-static/fill/rain.svg';
import sleet from '@meteocons/svg-static/fill/sleet.svg';
import snow from '@meteocons/svg-static/fill/snow.svg';
import thunderstorm from '@meteocons/svg-static/fill/thunderstorms-rain.svg';

/** Meteocons by Bas Milius (MIT), as SVG text. */
export const WEATHER_ICONS = {
  clear: { day: clearDay, night: clearNight },
  mostlyClear: { day: mostlyClearDay, night: mostlyClearNight },
  partlyCloudy: { day: partlyCloudyDay, night: partlyCloudyNight },
  overcast: { day: overcast, night: overcast },
  fog: { day: fog, night: fog },
  drizzle: { day: drizzle, night: drizzle },
  rain: { day: rain, night: rain },
  showers: { day: showersDay, night: showersNight },
  sleet: { day: sleet, night: sleet },
  snow: { day: snow, night: snow },
  thunderstorm: { day: thunderstorm, night: thunderstorm },
};
