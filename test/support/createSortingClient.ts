import type {
  Category,
  CategoryListResponse,
  CreateCategoryRequest,
  RoutingRuleListResponse,
  SuggestionListResponse,
  UpdateItemResponse,
} from '@tuckaway/contract';
import { getSuccessBody, type TestUser } from './createTestUser';

/** The category, rule and suggestion routes of one Space, with categories addressed by name. */
export function createSortingClient(
  { api, personalSpaceId }: TestUser,
  spaceId = personalSpaceId,
) {
  const categoriesPath = `/v1/spaces/${spaceId}/categories`;
  const postCategory = (request: CreateCategoryRequest) =>
    api.post<Category>(categoriesPath, request);
  const listCategories = async () =>
    getSuccessBody(await api.get<CategoryListResponse>(categoriesPath))
      .categories;

  async function getCategory(name: string): Promise<Category> {
    const category = (await listCategories()).find(
      candidate => candidate.name === name,
    );
    if (!category) throw new Error(`No category has the name "${name}".`);
    return category;
  }

  return {
    postCategory,
    listCategories,
    getCategory,
    async createCategory(name: string, parentName?: string) {
      const parentId = parentName && (await getCategory(parentName)).id;
      return getSuccessBody(await postCategory({ name, parentId }));
    },
    async deleteCategory(name: string) {
      return api.delete(`/v1/categories/${(await getCategory(name)).id}`);
    },
    async moveItem(item: { id: string }, categoryName: string) {
      const { id: categoryId } = await getCategory(categoryName);
      return getSuccessBody(
        await api.patch<UpdateItemResponse>(`/v1/items/${item.id}`, {
          categoryId,
        }),
      );
    },
    async listRules() {
      return getSuccessBody(
        await api.get<RoutingRuleListResponse>('/v1/routing-rules'),
      ).rules;
    },
    async listSuggestions(categoryName: string) {
      const { id } = await getCategory(categoryName);
      return getSuccessBody(
        await api.get<SuggestionListResponse>(
          `/v1/categories/${id}/suggestions`,
        ),
      ).suggestions;
    },
  };
}
