import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ErrorState } from '../../components/error-state';
import { LoadingState } from '../../components/loading-state';
import type { HistoryEntry, HistoryFilter } from '../../domain/history/history';
import { formatDay } from '../../domain/time/format-time';
import { useHistory } from '../../hooks/use-history';
import { useNow } from '../../hooks/use-now';
import { useTags } from '../../hooks/use-tags';
import { useTimeFormat } from '../../hooks/use-time-format';
import type { SectionScrollProps } from '../insights/section-scroll';
import { HistoryFilters } from './history-filters';
import { HistoryRow } from './history-row';

const NO_FILTER: HistoryFilter = { type: null, tagId: null };

export function openAddSession(): void {
  router.navigate('/sessions/new');
}

export function HistoryList({ scrollProps }: { scrollProps: SectionScrollProps }): ReactElement {
  const now = useNow();
  const timeFormat = useTimeFormat();
  const { data: tags = [] } = useTags();
  const [chosenFilter, setChosenFilter] = useState(NO_FILTER);
  // The chosen tag may have been deleted or merged since.
  const tagId = tags.find((tag) => tag.id === chosenFilter.tagId)?.id ?? null;
  const filter = { ...chosenFilter, tagId };
  const isFiltered = filter.type !== null || tagId !== null;
  const history = useHistory(filter);
  const entries = history.data ?? [];
  const isLoading = history.isPending || history.isPlaceholderData;
  const hasFilters = entries.length > 0 || isFiltered || history.isPlaceholderData;

  function getDay({ session }: HistoryEntry): string {
    return formatDay(session.endedAt, now, session.utcOffsetMin);
  }

  function renderEmptyState(): ReactElement {
    if (isLoading) return <LoadingState />;
    if (history.isError)
      return <ErrorState title="Couldn't load your history" onRetry={history.refetch} />;
    if (isFiltered) {
      const action = { label: 'Show all sessions', onPress: () => setChosenFilter(NO_FILTER) };
      return (
        <EmptyState title="No sessions match" message="Try another type or tag." action={action} />
      );
    }
    const action = { label: 'Start a nap', onPress: () => router.navigate('/') };
    return (
      <View style={styles.firstUse}>
        <EmptyState title="No sessions yet — start your first nap." action={action} />
        <Button label="Add a past session" variant="text" icon="plus" onPress={openAddSession} />
      </View>
    );
  }

  return (
    <Animated.FlatList
      {...scrollProps}
      aria-label="Sessions"
      data={entries}
      keyExtractor={({ session }) => session.id}
      renderItem={({ item, index }) => {
        const day = getDay(item);
        const previousEntry = entries[index - 1];
        const isFirstOfDay = !previousEntry || getDay(previousEntry) !== day;
        return (
          <HistoryRow {...item} day={day} isFirstOfDay={isFirstOfDay} timeFormat={timeFormat} />
        );
      }}
      onEndReached={() => history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={
        hasFilters ? (
          <HistoryFilters filter={filter} tags={tags} onChange={setChosenFilter} />
        ) : null
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        history.isFetchNextPageError ? (
          <Button
            label="Couldn't load more. Try again"
            variant="text"
            onPress={history.fetchNextPage}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  firstUse: { flexGrow: 1 },
});
