import type { Area } from '@/navigation/area';
import { ArticleScreen } from './ArticleScreen';
import { InsightsScreen } from './InsightsScreen';

export type InsightsParams = {
  Insights: undefined;
  Article: { articleId: string };
};

export const insightsScreens: Area<InsightsParams> = {
  Insights: { component: InsightsScreen, path: 'insights' },
  Article: { component: ArticleScreen, path: 'insights/:articleId' },
};
