import { DealDetailScreen } from './DealDetailScreen';
import { DealFormScreen } from './DealFormScreen';
import { PipelineScreen } from './PipelineScreen';
import { StagesScreen } from './StagesScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const routes = [
  { name: 'Pipeline', component: PipelineScreen },
  { name: 'DealDetail', component: DealDetailScreen },
  { name: 'DealForm', component: DealFormScreen },
  { name: 'Stages', component: StagesScreen, minimumRole: 'admin' },
];
