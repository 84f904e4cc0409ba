import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Questions: undefined;
  Statistics: undefined;
};

export type StackRoutes = {
  CategoryChoice: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ExamSetup: undefined;
  Training: undefined;
  Marathon: undefined;
  Topics: undefined;
  Mistakes: undefined;
  Favourites: undefined;
  Quiz: undefined;
  Result: { attemptId: string };
  /** `isWhole`: whether it walks through the right and the skipped questions too. */
  Review: { attemptId: string; questionId: string; isWhole: boolean };
  /** `listedIds`: the list that it was opened from, for previous and next. */
  QuestionDetail: { questionId: string; listedIds: string[] };
  Guide: { section: number } | undefined;
  Legislation: { view: 'changes' } | undefined;
  LawDocument: { docId: string };
  /** `isReading`: whether it leads on to the next unread must-read. */
  Provision: { provisionId: string; isReading?: boolean };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** From a tab, actions that the tabs do not know bubble up to the stack. */
export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
