import { AdsScreen } from './AdsScreen';
import { KnowledgeEntryScreen } from './KnowledgeEntryScreen';
import { KnowledgeScreen } from './KnowledgeScreen';
import { LearnedExamplesScreen } from './LearnedExamplesScreen';
import { StarterTopicsScreen } from './StarterTopicsScreen';
import { TryQuestionScreen } from './TryQuestionScreen';
import { UnansweredQuestionsScreen } from './UnansweredQuestionsScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const routes = [
  { name: 'Knowledge', component: KnowledgeScreen },
  { name: 'KnowledgeEntry', component: KnowledgeEntryScreen },
  { name: 'LearnedExamples', component: LearnedExamplesScreen },
  { name: 'StarterTopics', component: StarterTopicsScreen },
  { name: 'TryQuestion', component: TryQuestionScreen },
  { name: 'UnansweredQuestions', component: UnansweredQuestionsScreen },
  { name: 'Ads', component: AdsScreen },
].map((route) => ({ ...route, minimumRole: 'manager' }));
