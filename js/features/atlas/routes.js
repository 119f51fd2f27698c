import {AtlasScreen, DiagramsScreen} from './AtlasScreen';
import {QuizScreen} from './quiz/QuizScreen';

export const atlasRoutes = [
  {name: 'Atlas', component: AtlasScreen, path: 'atlas', tab: 'Reference'},
  {name: 'Diagrams', component: DiagramsScreen, path: 'diagrams', tab: 'Reference'},
  {name: 'AtlasQuiz', component: QuizScreen},
];
