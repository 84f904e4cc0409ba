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
  Review: { attemptId: string; questionId: string };
  QuestionDetail: { questionId: string };
  Legislation: undefined;
  LawDocument: { docId: string };
  Provision: { provisionId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** From a tab, actions that the tabs do not know bubble up to the stack. */
export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
