import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackRoutes } from '../hooks/routes';
import { useCategory } from '../hooks/runtime';
import { CategoryChoiceScreen } from '../screens/CategoryChoiceScreen';
import { ExamSetupScreen } from '../screens/ExamSetup/ExamSetupScreen';
import { FavouritesScreen } from '../screens/FavouritesScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { LawDocumentScreen } from '../screens/LawDocumentScreen';
import { LegislationScreen } from '../screens/Legislation/LegislationScreen';
import { MarathonScreen } from '../screens/Marathon/MarathonScreen';
import { MistakesScreen } from '../screens/Mistakes/MistakesScreen';
import { ProvisionScreen } from '../screens/Provision/ProvisionScreen';
import { QuestionDetailScreen } from '../screens/QuestionDetailScreen';
import { QuizScreen } from '../screens/Quiz/QuizScreen';
import { ResultScreen } from '../screens/Result/ResultScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TopicsScreen } from '../screens/TopicsScreen';
import { TrainingScreen } from '../screens/TrainingScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** With getComponent, a screen's code loads when it is first opened and not at launch. */
export function RootStack(): ReactElement {
  const hasCategory = useCategory() !== undefined;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCategory ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => Tabs} />
          <Stack.Screen name="ExamSetup" getComponent={() => ExamSetupScreen} />
          <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
          <Stack.Screen name="Training" getComponent={() => TrainingScreen} />
          <Stack.Screen name="Marathon" getComponent={() => MarathonScreen} />
          <Stack.Screen name="Topics" getComponent={() => TopicsScreen} />
          <Stack.Screen name="Mistakes" getComponent={() => MistakesScreen} />
          <Stack.Screen name="Favourites" getComponent={() => FavouritesScreen} />
          <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
          <Stack.Screen name="Result" getComponent={() => ResultScreen} />
          <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
          <Stack.Screen name="QuestionDetail" getComponent={() => QuestionDetailScreen} />
          <Stack.Screen name="Legislation" getComponent={() => LegislationScreen} />
          <Stack.Screen name="LawDocument" getComponent={() => LawDocumentScreen} />
          <Stack.Screen name="Provision" getComponent={() => ProvisionScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        </>
      ) : (
        <Stack.Screen name="CategoryChoice" getComponent={() => CategoryChoiceScreen} />
      )}
    </Stack.Navigator>
  );
}
