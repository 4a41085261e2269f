import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { buildMetar } from '@Dev/testing/aviationFixtures';
import { createAviationServices } from '@Dev/testing/aviationServices';
import { stubImagery } from '@Dev/testing/imageryFixtures';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { buildQuiz } from '@Dev/testing/quizFixtures';
import { seedQuizzes } from '@Dev/testing/quizStorage';
import { renderApp } from '@Dev/testing/renderApp';
import { getCurrentRoute, renderScreen } from '@Dev/testing/renderScreen';
import { FLIGHT_PLAN } from '@Dev/testing/routeFixtures';
import { WarningMap } from '@Screens/NationalWarnings/WarningMap';
import { PastedReports } from '@Screens/ReportDetail/PastedReports';
import { ReportDetail } from '@Screens/ReportDetail/ReportDetail';
import { StationList } from '@Screens/StationMap/StationList';

const QUIZ = buildQuiz();

/** A screen with required params needs an entry. */
const PARAMS_BY_SCREEN = {
  AircraftReports: { stationId: 'KMCI' },
  AlertDetail: { alertId: 'warning' },
  AskAi: { text: 'What is virga?' },
  GuidePage: { pageId: 'formulas' },
  MetarHistory: { stationId: 'KMCI' },
  Outlook: { hazard: 'severe' },
  PastedReports: { reports: [buildMetar()], ignoredTexts: [] },
  PlaceEditor: { placeId: KANSAS_CITY.id },
  ProductTopic: { topicId: 'storm-outlooks' },
  ProductViewer: { summary: { id: 'local', title: 'Discussion', kind: 'text', series: [] } },
  ProviderPage: { title: 'Radio', url: 'https://radio.test/' },
  QuestionEditor: { quizId: QUIZ.id },
  QuizEditor: { quizId: QUIZ.id },
  QuizImport: { importedQuiz: { title: 'Codes', source: { drafts: [], unusedLines: [] } } },
  QuizImportEditor: { rowNumber: 1, question: QUIZ.questions[0] },
  QuizRun: { quizId: QUIZ.id },
  ReportDetail: { report: buildMetar() },
  RouteWeather: { plan: FLIGHT_PLAN },
  StationList: { bounds: { west: -96, south: 38, east: -93, north: 41 } },
  StationReport: { raw: buildMetar().raw, station: { icao: 'KMCI', name: 'Kansas City Intl' } },
  WarningMap: { warning: { ...buildAlert(), bbox: '-96,38,-93,41' } },
};

/** The routes that have no directory of their own. */
const COMPONENTS_BY_ROUTE = { PastedReports, StationList, StationReport: ReportDetail, WarningMap };
const SCREEN_NAMES = [
  ...readdirSync(join(__dirname, '../Screens')),
  ...Object.keys(COMPONENTS_BY_ROUTE),
];

it.each(SCREEN_NAMES)('renders %s', async (name) => {
  const services = createAviationServices();
  stubImagery(services);
  services.http.stubRoute('/alerts', () => buildAlertsResponse([buildAlert()]));
  seedQuizzes(services.storage, [QUIZ]);
  const component =
    COMPONENTS_BY_ROUTE[name] ?? jest.requireActual(`@Screens/${name}/${name}`)[name];

  await renderScreen({ [name]: component }, { services, params: PARAMS_BY_SCREEN[name] });

  expect(getCurrentRoute().name).toBe(name);
  expect(screen.queryAllByText(/\S/)).not.toHaveLength(0);
});

it('renders the app with its tab bar', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});
