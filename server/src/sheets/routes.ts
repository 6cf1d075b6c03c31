import type { Routes } from '../http/routes';

export const sheetRoutes: Routes = async () => {};
