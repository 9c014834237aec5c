import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ThemeId } from '@/content/types';
import type { FlashcardDeck } from '@/domain/flashcards';
import type { MasteryState, PairsLevel, QuizDirection, QuizResult } from '@/domain/records';

export type TabParamList = {
  Names: undefined;
  Learn: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NameDetail: { nameId: number };
  ThemeList: undefined;
  ThemeDetail: { themeId: ThemeId };
  FlashcardSetup: undefined;
  Flashcards: { deck: FlashcardDeck };
  QuizSetup: undefined;
  Quiz: { sourceIds: readonly number[]; direction: QuizDirection; questionCount: number };
  PastQuiz: { result: QuizResult };
  PairsSetup: undefined;
  Pairs: { level: PairsLevel };
  NamesByState: { masteryState: MasteryState };
  ActivityCalendar: undefined;
  Player: undefined;
  PlayerList: undefined;
  ReminderName: undefined;
  About: undefined;
};

export type StackRouteProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

// Types `useNavigation()` for the whole app.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
