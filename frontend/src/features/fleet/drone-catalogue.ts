import type { DroneModel, DroneModelList } from '@/services/api-schema.gen';
import { foldText } from '@/services/fold-text';

export function getModelName({ maker, name }: DroneModel): string {
  return `${maker} ${name}`;
}

/** Applies the response of a `since` request: a changed model replaces the saved one. */
export function mergeModelChanges(saved: DroneModelList | undefined, changes: DroneModelList): DroneModelList {
  const models = [...(saved?.items ?? []), ...changes.items];
  const items = [...new Map(models.map((model) => [model.id, model])).values()];
  items.sort((first, second) => getModelName(first).localeCompare(getModelName(second), 'en'));
  return { items, cursor: changes.cursor };
}

/** Splits at punctuation and between letters and digits, so "mini4pro" and "Mini 4 Pro" have the same terms. */
function listSearchTerms(text: string): string[] {
  const normalizedText = foldText(text).replace(/\+/g, ' plus');
  return normalizedText.match(/\d+|[^\d\s\-_.,/()'’"]+/g) ?? [];
}

/** Lists the models whose maker and name contain every term of `query`, in any order. */
export function searchModels(models: DroneModel[], query: string): DroneModel[] {
  const queryTerms = listSearchTerms(query);
  return models.filter((model) => {
    const searchText = listSearchTerms(getModelName(model)).join('');
    return queryTerms.every((term) => searchText.includes(term));
  });
}
