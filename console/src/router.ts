import { createBrowserRouter, redirect, replace } from 'react-router';
import { ActivityPage } from './activity/ActivityPage';
import { AffirmationsPage } from './affirmations/AffirmationsPage';
import { signOut } from './api/auth';
import { recordLoader } from './forms/RecordRoute';
import { CrashPage, NotFoundPage } from './frame/Fallbacks';
import { Frame } from './frame/Frame';
import { HealthPage } from './health/HealthPage';
import { ItemPage } from './items/ItemPage';
import { ItemsPage } from './items/ItemsPage';
import { RecipePage } from './recipes/RecipePage';
import { RecipesPage } from './recipes/RecipesPage';
import { ImportPage } from './sheets/ImportPage';
import { TrainerPage } from './trainers/TrainerPage';
import { TrainersPage } from './trainers/TrainersPage';

const pages = [
  { index: true, loader: () => replace('/items') },
  { path: 'items', Component: ItemsPage },
  { path: 'items/:id', Component: ItemPage, loader: recordLoader },
  { path: 'recipes', Component: RecipesPage },
  { path: 'recipes/:id', Component: RecipePage, loader: recordLoader },
  { path: 'trainers', Component: TrainersPage },
  { path: 'trainers/:id', Component: TrainerPage, loader: recordLoader },
  { path: 'affirmations/:date?', Component: AffirmationsPage },
  { path: 'health', Component: HealthPage },
  { path: 'activity', Component: ActivityPage },
  { path: 'import', Component: ImportPage },
  { path: 'sign-out', action: signOut, loader: () => redirect('/items') },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      Component: Frame,
      children: [{ ErrorBoundary: CrashPage, HydrateFallback: () => null, children: pages }],
    },
  ],
  { basename: import.meta.env.BASE_URL.slice(0, -1) },
);
