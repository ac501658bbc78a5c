import type { QueryFilter } from '@tuckaway/contract';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { SearchPage } from '../../../api/search';
import { spacing } from '../../../theme';
import type { SearchForm } from '../useSearchForm';
import CategoryChip from './CategoryChip';
import DateChip from './DateChip';
import LikedChip from './LikedChip';
import PhraseChips from './PhraseChips';
import SourceChip from './SourceChip';
import SpaceChip from './SpaceChip';

interface Props {
  form: SearchForm;
  page: SearchPage | undefined;
}

/** A filter that the query's words set replaces the unused chip of its type. */
export default function FilterChips({ form, page }: Props) {
  const { criteria, changeFilters } = form;
  const { isLiked, sources, spaceId, categoryId, date } = criteria.filters;
  const phraseCount =
    (page?.queryFilters.length ?? 0) + (page?.dateRange ? 1 : 0);
  const hasPhrase = (type: QueryFilter['type']) =>
    page?.queryFilters.some(filter => filter.type === type);

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    // A new phrase chip comes first, where a scrolled row would hide it.
    scrollRef.current?.scrollTo({ x: 0 });
  }, [phraseCount]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {page && <PhraseChips page={page} onRemove={form.searchPhraseAsText} />}
      {(isLiked || !hasPhrase('liked')) && (
        <LikedChip
          isLiked={isLiked}
          count={page?.facets.liked}
          onChange={changeFilters}
        />
      )}
      {(sources.length > 0 || !hasPhrase('source')) && (
        <SourceChip
          sources={sources}
          counts={page?.facets.source}
          onChange={changeFilters}
        />
      )}
      <SpaceChip spaceId={spaceId} onChange={changeFilters} />
      <CategoryChip
        spaceId={spaceId}
        categoryId={categoryId}
        onChange={changeFilters}
      />
      {(date !== undefined || !page?.dateRange) && (
        <DateChip date={date} onChange={changeFilters} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
