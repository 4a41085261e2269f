import about from './en/about.json';
import advisories from './en/advisories.json';
import alerts from './en/alerts.json';
import askAi from './en/askAi.json';
import aviation from './en/aviation.json';
import calculators from './en/calculators.json';
import common from './en/common.json';
import currentDetail from './en/currentDetail.json';
import dashboard from './en/dashboard.json';
import firstRun from './en/firstRun.json';
import forecast from './en/forecast.json';
import { guide } from './en/guide';
import localRadar from './en/localRadar.json';
import navigation from './en/navigation.json';
import nowcast from './en/nowcast.json';
import observations from './en/observations.json';
import outlooks from './en/outlooks.json';
import places from './en/places.json';
import products from './en/products.json';
import quizzes from './en/quizzes.json';
import radar from './en/radar.json';
import report from './en/report.json';
import resources from './en/resources.json';
import routeWeather from './en/routeWeather.json';
import settings from './en/settings.json';
import weather from './en/weather.json';
import widgets from './en/widgets.json';

/** One namespace per feature. */
export const ENGLISH_RESOURCES = {
  about,
  advisories,
  alerts,
  askAi,
  aviation,
  calculators,
  common,
  currentDetail,
  dashboard,
  firstRun,
  forecast,
  guide,
  localRadar,
  navigation,
  nowcast,
  observations,
  outlooks,
  places,
  products,
  quizzes,
  radar,
  report,
  resources,
  routeWeather,
  settings,
  weather,
  widgets,
};
