import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useCategory } from '../hooks/runtime';
import { CategoryChoiceScreen } from '../screens/CategoryChoiceScreen';
import { ExamSetupScreen } from '../screens/ExamSetupScreen';
import { FavouritesScreen } from '../screens/FavouritesScreen';
import { LawDocumentScreen } from '../screens/LawDocumentScreen';
import { LegislationScreen } from '../screens/LegislationScreen';
import { MarathonScreen } from '../screens/MarathonScreen';
import { MistakesScreen } from '../screens/MistakesScreen';
import { ProvisionScreen } from '../screens/ProvisionScreen';
import { QuestionDetailScreen } from '../screens/QuestionDetailScreen';
import { QuizScreen } from '../screens/QuizScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TopicsScreen } from '../screens/TopicsScreen';
import { TrainingScreen } from '../screens/TrainingScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactElement {
  const hasCategory = useCategory() !== undefined;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCategory ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="ExamSetup" component={ExamSetupScreen} />
          <Stack.Screen name="Training" component={TrainingScreen} />
          <Stack.Screen name="Marathon" component={MarathonScreen} />
          <Stack.Screen name="Topics" component={TopicsScreen} />
          <Stack.Screen name="Mistakes" component={MistakesScreen} />
          <Stack.Screen name="Favourites" component={FavouritesScreen} />
          <Stack.Screen name="Quiz" component={QuizScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
          <Stack.Screen name="Legislation" component={LegislationScreen} />
          <Stack.Screen name="LawDocument" component={LawDocumentScreen} />
          <Stack.Screen name="Provision" component={ProvisionScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </>
      ) : (
        <Stack.Screen name="CategoryChoice" component={CategoryChoiceScreen} />
      )}
    </Stack.Navigator>
  );
}
