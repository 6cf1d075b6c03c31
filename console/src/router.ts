import { createBrowserRouter, redirect, replace } from 'react-router';
import { signOut } from './api/auth';
import { CrashPage, NotFoundPage } from './frame/Fallbacks';
import { Frame } from './frame/Frame';
import { ImportPage } from './sheets/ImportPage';

const pages = [
  { index: true, loader: () => replace('/items') },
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
