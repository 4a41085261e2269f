import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { NationalWarning } from './alert';
import type {
  DecodedReportParams,
  FlightPlan,
  PastedReportsParams,
  RawReportParams,
  StationReportParams,
} from './aviation';
import type { ChartViewName } from './forecast';
import type { GuideLookup, GuidePageId } from './guide';
import type { LayerKind } from './imagery';
import type { MapBounds } from './map';
import type { OutlookHazard } from './outlook';
import type { Coordinates } from './place';
import type { ProductSummary } from './product';
import type { QuestionContent, QuizContent, SourceKind } from './quiz';
import type { ImportCorrections, ImportedQuiz } from './quizImport';

/** The params of every screen that `Routes` registers. */
export type ScreenParamList = {
  CurrentDetail: undefined;
  Dashboard: undefined;
  Forecast: { date?: string; view?: ChartViewName } | undefined;

  PlaceOnMap: { coordinates: Coordinates } | undefined;
  Radar: { layerKind: LayerKind | undefined } | undefined;

  AircraftReports: { stationId: string };
  Aviation: undefined;
  MetarHistory: { stationId: string };
  PastedReports: PastedReportsParams;
  PersonalLimits: undefined;
  ReportDetail: DecodedReportParams | RawReportParams;
  ReportInput: undefined;
  RouteEditor: undefined;
  RouteWeather: { plan: FlightPlan };
  StationList: { bounds: MapBounds };
  StationMap: { center: Coordinates } | undefined;
  /** Separate from `ReportDetail`, so that opening the station's TAF pushes a screen. */
  StationReport: StationReportParams;

  /** `bbox` names the map query of an alert that can be outside the selected place's cell. */
  AlertDetail: { alertId: string; bbox?: string };
  Alerts: undefined;
  NationalWarnings: undefined;
  WarningMap: { warning: NationalWarning };

  /** Without `stormId`, shows the storm that comes closest to the selected place. */
  Cyclones: { stormId: string } | undefined;
  Outlook: { hazard: OutlookHazard; date?: string };

  PlaceEditor: { placeId: string };
  Places: undefined;
  PlaceSearch: { locationFailure: 'denied' | 'unavailable' } | undefined;

  Products: undefined;
  ProductTopic: { topicId: string };
  ProductViewer: { summary: ProductSummary; productId?: string };

  Observations: { stationId: string | undefined } | undefined;

  /** The screen fills its fields from `stationId`, then clears the param. */
  Calculators: { stationId: string } | undefined;

  ProviderPage: { title: string; url: string };
  Resources: undefined;

  AskAi: { text: string };
  Guide: { lookup: GuideLookup } | undefined;
  /** With `sectionId`, the page opens scrolled to that section. */
  GuidePage: { pageId: GuidePageId; sectionId?: string };
  QuestionEditor: {
    /** Without it, saving the question creates a quiz with `newQuizTitle`. */
    quizId?: string;
    newQuizTitle?: string;
    questionId?: string;
    source?: { text: string; kind: SourceKind };
  };
  QuizEditor: { quizId: string };
  /** Without `quizId`, the questions become a new quiz. */
  QuizImport: { importedQuiz: ImportedQuiz; quizId?: string; corrections?: ImportCorrections };
  QuizImportEditor: {
    rowNumber: number;
    question: QuestionContent;
    corrections?: ImportCorrections;
  };
  QuizRun:
    | { quizId: string; isRound?: boolean; unsavedQuiz?: never }
    | { quizId?: never; isRound?: never; unsavedQuiz: QuizContent };
  /** Without `quizId`, creates a quiz. */
  QuizTitleEditor: { quizId: string } | undefined;
  Quizzes: undefined;

  Widgets: undefined;
  WidgetSetup: { widgetId: number } | undefined;

  About: undefined;
  DashboardEditor: undefined;
  DataSources: undefined;
  Licenses: undefined;
  NavigationSettings: undefined;
  Privacy: undefined;
  Settings: undefined;
  TextSizeSettings: undefined;
  UnitSettings: undefined;
};

/** The screens of the tab bar, the menu and the drawer. Their params must be optional. */
export type DestinationName =
  | 'Dashboard'
  | 'Forecast'
  | 'Radar'
  | 'Aviation'
  | 'Alerts'
  | 'Places'
  | 'Products'
  | 'RouteEditor'
  | 'Observations'
  | 'Calculators'
  | 'Resources'
  | 'Quizzes'
  | 'Guide'
  | 'Widgets'
  | 'Settings';

export type TabParamList = Pick<ScreenParamList, DestinationName>;

export type RootStackParamList = ScreenParamList & {
  FirstRun: undefined;
  Main: NavigatorScreenParams<TabParamList> | undefined;
};

export type RouteName = keyof ScreenParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // Gives `useNavigation` its route names and params.
    interface RootParamList extends RootStackParamList {}
  }
}
