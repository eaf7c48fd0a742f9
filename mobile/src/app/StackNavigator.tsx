import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment } from 'react';
import type { ReactElement } from 'react';

import { AlertSettingsScreen } from '../screens/alertSettings/AlertSettingsScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { DataSourcesScreen } from '../screens/dataSources/DataSourcesScreen';
import { DigestsScreen } from '../screens/digests/DigestsScreen';
import { DisclaimerScreen } from '../screens/disclaimer/DisclaimerScreen';
import { DocumentScreen } from '../screens/document/DocumentScreen';
import { FilingsScreen } from '../screens/filings/FilingsScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { IndustryMapScreen } from '../screens/industryMap/IndustryMapScreen';
import { IndustrySearchScreen } from '../screens/industrySearch/IndustrySearchScreen';
import { InvestorFlowScreen } from '../screens/investorFlow/InvestorFlowScreen';
import { LicensesScreen } from '../screens/licenses/LicensesScreen';
import { MarketIndexScreen } from '../screens/marketIndex/MarketIndexScreen';
import { MethodologyScreen } from '../screens/methodology/MethodologyScreen';
import { MoversScreen } from '../screens/movers/MoversScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { RevisionsScreen } from '../screens/revisions/RevisionsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StockDetailScreen } from '../screens/stockDetail/StockDetailScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// iOS 26 swipes back from anywhere by default, which would take over chart and slider drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* A link replaces the params of an open stock; the key resets its scroll offset and state. */}
      <Stack.Screen
        name="StockDetail"
        component={StockDetailScreen}
        layout={({ route, children }) => <Fragment key={route.params.code}>{children}</Fragment>}
      />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="Filings" component={FilingsScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="MarketIndex" component={MarketIndexScreen} />
      <Stack.Screen name="IndustryMap" component={IndustryMapScreen} />
      <Stack.Screen name="IndustrySearch" component={IndustrySearchScreen} />
      <Stack.Screen name="InvestorFlow" component={InvestorFlowScreen} />
      <Stack.Screen name="Revisions" component={RevisionsScreen} />
      <Stack.Screen name="Movers" component={MoversScreen} />
      <Stack.Screen name="Methodology" component={MethodologyScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DataSources" component={DataSourcesScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="Timeline" component={TimelineScreen} />
      <Stack.Screen name="Digests" component={DigestsScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
      {/* Not a native modal, which iOS would draw above the sign-in sheet and the toasts. */}
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
    </Stack.Navigator>
  );
}
