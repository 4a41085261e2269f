import common from './en/common.json';
import currentDetail from './en/currentDetail.json';
import dashboard from './en/dashboard.json';
import firstRun from './en/firstRun.json';
import forecast from './en/forecast.json';
import places from './en/places.json';
import weather from './en/weather.json';

/** One namespace per feature. */
export const ENGLISH_RESOURCES = {
  common,
  currentDetail,
  dashboard,
  firstRun,
  forecast,
  places,
  weather,
};
