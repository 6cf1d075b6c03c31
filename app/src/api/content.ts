import type { ContentItem, MediaQuery, Recipe, SignedMedia } from '@fernhour/domain';
import { client } from './client';

export const getContentItem = async (id: string): Promise<ContentItem> =>
  (await client.get<ContentItem>(`/content/${encodeURIComponent(id)}`)).data;

export const getRecipe = async (id: string): Promise<Recipe> =>
  (await client.get<Recipe>(`/recipes/${encodeURIComponent(id)}`)).data;

export const signMedia = async (id: string, params?: MediaQuery): Promise<SignedMedia> =>
  (await client.get<SignedMedia>(`/content/${encodeURIComponent(id)}/media`, { params })).data;
