import { useNavigation } from '@react-navigation/native';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { IsoDate } from '@yukgak/domain/dates';
import type { ScreenerRow } from '@yukgak/domain/documents/screener';
import type { IndustryId, Region } from '@yukgak/domain/markets';

/** What a list already knows about a stock, so that Stock Detail paints before its request returns. */
export type StockPreview = Pick<ScreenerRow, 'code' | 'name' | 'nameKo'> &
  Partial<Pick<ScreenerRow, 'market' | 'industryId' | 'total' | 'parts' | 'delta' | 'rank'>>;

export type TabRoutes = {
  Home: undefined;
  Discover: undefined;
  Market: undefined;
  Watchlist: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  StockDetail: { code: string; preview?: StockPreview };
  Compare: { codes: string[] };
  Filings: { code?: string } | undefined;
  Document: { url: string; title: string };
  /** With `compareCodes`, a pick returns to Compare with the picked code added. */
  Search: { compareCodes?: string[] } | undefined;
  MarketIndex: undefined;
  IndustryMap: undefined;
  IndustrySearch: { industryId?: IndustryId } | undefined;
  InvestorFlow: undefined;
  Revisions: undefined;
  Movers: { region: Region };
  Methodology: undefined;
  Settings: undefined;
  DataSources: undefined;
  Disclaimer: undefined;
  Licenses: undefined;
  Inbox: undefined;
  Paywall: undefined;
  Timeline: undefined;
  Digests: undefined;
  Report: { weekOf: IsoDate };
  AlertSettings: undefined;
};

export type ScreenProps<TName extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  TName
>;

/** Inside a sheet this is the container's ref, which has `navigate` and `dispatch` but no `push`. */
export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
