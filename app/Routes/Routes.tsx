import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useTheme } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import { About } from '@Screens/About/About';
import { AircraftReports } from '@Screens/AircraftReports/AircraftReports';
import { AlertDetail } from '@Screens/AlertDetail/AlertDetail';
import { Alerts } from '@Screens/Alerts/Alerts';
import { AskAi } from '@Screens/AskAi/AskAi';
import { Aviation } from '@Screens/Aviation/Aviation';
import { Calculators } from '@Screens/Calculators/Calculators';
import { CurrentDetail } from '@Screens/CurrentDetail/CurrentDetail';
import { Cyclones } from '@Screens/Cyclones/Cyclones';
import { Dashboard } from '@Screens/Dashboard/Dashboard';
import { DashboardEditor } from '@Screens/DashboardEditor/DashboardEditor';
import { DataSources } from '@Screens/DataSources/DataSources';
import { FirstRun } from '@Screens/FirstRun/FirstRun';
import { Forecast } from '@Screens/Forecast/Forecast';
import { Guide } from '@Screens/Guide/Guide';
import { GuidePage } from '@Screens/GuidePage/GuidePage';
import { Licenses } from '@Screens/Licenses/Licenses';
import { MetarHistory } from '@Screens/MetarHistory/MetarHistory';
import { NationalWarnings } from '@Screens/NationalWarnings/NationalWarnings';
import { WarningMap } from '@Screens/NationalWarnings/WarningMap';
import { NavigationSettings } from '@Screens/NavigationSettings/NavigationSettings';
import { Observations } from '@Screens/Observations/Observations';
import { Outlook } from '@Screens/Outlook/Outlook';
import { PersonalLimits } from '@Screens/PersonalLimits/PersonalLimits';
import { PlaceEditor } from '@Screens/PlaceEditor/PlaceEditor';
import { PlaceOnMap } from '@Screens/PlaceOnMap/PlaceOnMap';
import { Places } from '@Screens/Places/Places';
import { PlaceSearch } from '@Screens/PlaceSearch/PlaceSearch';
import { Privacy } from '@Screens/Privacy/Privacy';
import { Products } from '@Screens/Products/Products';
import { ProductTopic } from '@Screens/ProductTopic/ProductTopic';
import { ProductViewer } from '@Screens/ProductViewer/ProductViewer';
import { ProviderPage } from '@Screens/ProviderPage/ProviderPage';
import { QuestionEditor } from '@Screens/QuestionEditor/QuestionEditor';
import { QuizEditor } from '@Screens/QuizEditor/QuizEditor';
import { QuizImport } from '@Screens/QuizImport/QuizImport';
import { QuizImportEditor } from '@Screens/QuizImportEditor/QuizImportEditor';
import { QuizRun } from '@Screens/QuizRun/QuizRun';
import { QuizTitleEditor } from '@Screens/QuizTitleEditor/QuizTitleEditor';
import { Quizzes } from '@Screens/Quizzes/Quizzes';
import { Radar } from '@Screens/Radar/Radar';
import { PastedReports } from '@Screens/ReportDetail/PastedReports';
import { ReportDetail } from '@Screens/ReportDetail/ReportDetail';
import { ReportInput } from '@Screens/ReportInput/ReportInput';
import { Resources } from '@Screens/Resources/Resources';
import { RouteEditor } from '@Screens/RouteEditor/RouteEditor';
import { RouteWeather } from '@Screens/RouteWeather/RouteWeather';
import { Settings } from '@Screens/Settings/Settings';
import { StationList } from '@Screens/StationMap/StationList';
import { StationMap } from '@Screens/StationMap/StationMap';
import { TextSizeSettings } from '@Screens/TextSizeSettings/TextSizeSettings';
import { UnitSettings } from '@Screens/UnitSettings/UnitSettings';
import { Widgets } from '@Screens/Widgets/Widgets';
import { WidgetSetup } from '@Screens/WidgetSetup/WidgetSetup';
import { settingsStore } from '@Stores/settingsStore';
import type { RootStackParamList } from '@Types/navigation';

import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * Every screen is in the stack, also those that are tabs. `navigate` therefore switches tabs when
 * it is called from a tab, and pushes the screen otherwise, whichever tabs the user has chosen.
 */
export function Routes(): ReactNode {
  const { isMotionReduced } = useTheme();
  const isFirstRunComplete = useStoreState(settingsStore, (state) => state.isFirstRunComplete);

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        // From iOS 26 a swipe anywhere navigates back, which competes with chart and map gestures.
        fullScreenGestureEnabled: false,
      }}
    >
      {isFirstRunComplete ? (
        <Stack.Screen name="Main" component={MainTabs} />
      ) : (
        <Stack.Screen name="FirstRun" component={FirstRun} />
      )}
      {/* A new `navigationKey` removes the first-run routes from the stack. */}
      <Stack.Group navigationKey={String(isFirstRunComplete)}>
        <Stack.Screen name="CurrentDetail" component={CurrentDetail} />
        <Stack.Screen name="Dashboard" component={Dashboard} />
        <Stack.Screen name="Forecast" component={Forecast} />

        <Stack.Screen name="PlaceOnMap" component={PlaceOnMap} />
        <Stack.Screen name="Radar" component={Radar} />

        <Stack.Screen name="AircraftReports" component={AircraftReports} />
        <Stack.Screen name="Aviation" component={Aviation} />
        <Stack.Screen name="MetarHistory" component={MetarHistory} />
        <Stack.Screen name="PastedReports" component={PastedReports} />
        <Stack.Screen name="ReportDetail" component={ReportDetail} />
        <Stack.Screen name="ReportInput" component={ReportInput} />
        <Stack.Screen name="PersonalLimits" component={PersonalLimits} />
        <Stack.Screen name="RouteEditor" component={RouteEditor} />
        <Stack.Screen name="RouteWeather" component={RouteWeather} />
        <Stack.Screen name="StationList" component={StationList} />
        <Stack.Screen name="StationMap" component={StationMap} />
        <Stack.Screen name="StationReport" component={ReportDetail} />

        <Stack.Screen name="AlertDetail" component={AlertDetail} />
        <Stack.Screen name="Alerts" component={Alerts} />
        <Stack.Screen name="NationalWarnings" component={NationalWarnings} />
        <Stack.Screen name="WarningMap" component={WarningMap} />

        <Stack.Screen name="Cyclones" component={Cyclones} />
        <Stack.Screen name="Outlook" component={Outlook} />

        <Stack.Screen name="PlaceEditor" component={PlaceEditor} />
        <Stack.Screen name="Places" component={Places} />
        <Stack.Screen name="PlaceSearch" component={PlaceSearch} />

        <Stack.Screen name="Products" component={Products} />
        <Stack.Screen name="ProductTopic" component={ProductTopic} />
        <Stack.Screen name="ProductViewer" component={ProductViewer} />

        <Stack.Screen name="Observations" component={Observations} />

        <Stack.Screen name="Calculators" component={Calculators} />

        <Stack.Screen name="ProviderPage" component={ProviderPage} />
        <Stack.Screen name="Resources" component={Resources} />

        <Stack.Screen name="AskAi" component={AskAi} />
        <Stack.Screen name="Guide" component={Guide} />
        <Stack.Screen name="GuidePage" component={GuidePage} />
        <Stack.Screen name="QuestionEditor" component={QuestionEditor} />
        <Stack.Screen name="QuizEditor" component={QuizEditor} />
        <Stack.Screen name="QuizImport" component={QuizImport} />
        <Stack.Screen name="QuizImportEditor" component={QuizImportEditor} />
        <Stack.Screen name="QuizRun" component={QuizRun} />
        <Stack.Screen name="QuizTitleEditor" component={QuizTitleEditor} />
        <Stack.Screen name="Quizzes" component={Quizzes} />

        <Stack.Screen name="Widgets" component={Widgets} />
        <Stack.Screen name="WidgetSetup" component={WidgetSetup} />

        <Stack.Screen name="About" component={About} />
        <Stack.Screen name="DashboardEditor" component={DashboardEditor} />
        <Stack.Screen name="DataSources" component={DataSources} />
        <Stack.Screen name="Licenses" component={Licenses} />
        <Stack.Screen name="NavigationSettings" component={NavigationSettings} />
        <Stack.Screen name="Privacy" component={Privacy} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="TextSizeSettings" component={TextSizeSettings} />
        <Stack.Screen name="UnitSettings" component={UnitSettings} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
