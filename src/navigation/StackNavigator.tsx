import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '@/screens/AboutScreen';
import { ActivityCalendarScreen } from '@/screens/ActivityCalendarScreen';
import { FlashcardSetupScreen } from '@/screens/FlashcardSetupScreen';
import { FlashcardsScreen } from '@/screens/FlashcardsScreen';
import { NameDetailScreen } from '@/screens/NameDetailScreen';
import { NamesByStateScreen } from '@/screens/NamesByStateScreen';
import { PairsScreen } from '@/screens/PairsScreen';
import { PairsSetupScreen } from '@/screens/PairsSetupScreen';
import { PastQuizScreen } from '@/screens/PastQuizScreen';
import { PlayerListScreen } from '@/screens/PlayerListScreen';
import { PlayerScreen } from '@/screens/PlayerScreen';
import { QuizScreen } from '@/screens/QuizScreen';
import { QuizSetupScreen } from '@/screens/QuizSetupScreen';
import { ReminderNameScreen } from '@/screens/ReminderNameScreen';
import { ThemeDetailScreen } from '@/screens/ThemeDetailScreen';
import { ThemeListScreen } from '@/screens/ThemeListScreen';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // From iOS 26 the back swipe covers the whole screen, where it would take the name pager's.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="NameDetail" component={NameDetailScreen} />
      <Stack.Screen name="ThemeList" component={ThemeListScreen} />
      <Stack.Screen name="ThemeDetail" component={ThemeDetailScreen} />
      <Stack.Screen name="FlashcardSetup" component={FlashcardSetupScreen} />
      <Stack.Screen name="QuizSetup" component={QuizSetupScreen} />
      <Stack.Screen name="PairsSetup" component={PairsSetupScreen} />
      <Stack.Screen name="PastQuiz" component={PastQuizScreen} />
      <Stack.Screen name="NamesByState" component={NamesByStateScreen} />
      <Stack.Screen name="ActivityCalendar" component={ActivityCalendarScreen} />
      <Stack.Screen
        name="Player"
        component={PlayerScreen}
        options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
      />
      <Stack.Screen name="PlayerList" component={PlayerListScreen} />
      <Stack.Screen name="ReminderName" component={ReminderNameScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      {/* A drill is left through its confirmation; a swipe there means "Je sais". */}
      <Stack.Group screenOptions={{ gestureEnabled: false }}>
        <Stack.Screen name="Flashcards" component={FlashcardsScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="Pairs" component={PairsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
