import { useMemo, useState } from 'react';
import type { TabParamList } from '../../navigation/types';
import { selectCategories, selectSpaces } from '../../store/accountCache';
import { useAppSelector } from '../../store/hooks';
import {
  NO_FILTERS,
  type FilterPhrase,
  type SearchCriteria,
  type SearchFilters,
} from './searchCriteria';

export interface SearchForm {
  criteria: SearchCriteria;
  changeText: (text: string) => void;
  changeFilters: (changes: Partial<SearchFilters>) => void;
  searchPhraseAsText: (phrase: FilterPhrase) => void;
  /** Starts a search for `text` with no chip set. */
  resetForm: (text: string) => void;
}

function containsPhrase(text: string, { phrase }: FilterPhrase): boolean {
  return phrase.split(' ').every(word => text.includes(word));
}

/** Drops a deleted Space or category, and a category outside the chosen Space. */
function useApplicableFilters(filters: SearchFilters): SearchFilters {
  const spaceId = useAppSelector(
    state => selectSpaces(state)?.find(({ id }) => id === filters.spaceId)?.id,
  );
  const categoryId = useAppSelector(state => {
    const category = selectCategories(state).find(
      ({ id }) => id === filters.categoryId,
    );
    return !spaceId || category?.spaceId === spaceId ? category?.id : undefined;
  });
  return useMemo(
    () => ({ ...filters, spaceId, categoryId }),
    [filters, spaceId, categoryId],
  );
}

/** Each new `routeParams` object starts a search with its text and Space. */
export function useSearchForm(routeParams: TabParamList['Search']): SearchForm {
  const [text, setText] = useState(routeParams?.text ?? '');
  const [chosenFilters, setChosenFilters] = useState<SearchFilters>({
    ...NO_FILTERS,
    spaceId: routeParams?.spaceId,
  });
  const [literalPhrases, setLiteralPhrases] = useState<FilterPhrase[]>([]);
  const filters = useApplicableFilters(chosenFilters);
  const criteria = useMemo(
    () => ({ text, filters, literalPhrases }),
    [text, filters, literalPhrases],
  );

  function resetForm(newText: string) {
    setText(newText);
    setChosenFilters(NO_FILTERS);
    setLiteralPhrases([]);
  }

  const [appliedParams, setAppliedParams] = useState(routeParams);
  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    if (routeParams) {
      resetForm(routeParams.text ?? '');
      setChosenFilters({ ...NO_FILTERS, spaceId: routeParams.spaceId });
    }
  }

  return {
    criteria,
    changeText(newText) {
      setText(newText);
      setLiteralPhrases(phrases =>
        phrases.filter(phrase => containsPhrase(newText, phrase)),
      );
    },
    changeFilters(changes) {
      setChosenFilters(current => ({ ...current, ...changes }));
    },
    searchPhraseAsText(phrase) {
      setLiteralPhrases(phrases => [...phrases, phrase]);
    },
    resetForm,
  };
}
