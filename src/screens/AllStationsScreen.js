import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { SearchField } from '../components/SearchField';
import { SPACE } from '../config/theme';
import { formatCount } from '../domain/format';
import { buildSearchIndex, groupByInitial, searchStations } from '../domain/search';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { selectNetworkIndex } from '../store/schedule';
import { listStyles } from './shared/listStyles';
import { TabLayout } from './shared/TabLayout';
import { LineFilter } from './stations/LineFilter';
import { StationGroup } from './stations/StationGroup';

const NO_FILTER = { query: '', lineId: null };

export function AllStationsScreen() {
  const { stations, lines, linesById } = useSelector(selectNetworkIndex);
  const [filter, setFilter] = useState(NO_FILTER);
  const listRef = useTabScrollRef();
  const searchIndex = useMemo(() => buildSearchIndex(stations), [stations]);
  const matches = searchStations(searchIndex, filter);
  const lineName = linesById.get(filter.lineId)?.name;

  function changeFilter(changes) {
    setFilter({ ...filter, ...changes });
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const subtitle = (
    <AppText variant="secondary" color="secondaryText" aria-live="polite">
      {formatCount(matches.length, 'station') + (lineName ? ` on the ${lineName} Line` : '')}
    </AppText>
  );

  return (
    <TabLayout title="All Stations" subtitle={subtitle}>
      <View style={styles.search}>
        <SearchField
          label="Search stations"
          value={filter.query}
          onChange={(query) => changeFilter({ query })}
        />
      </View>
      <LineFilter
        lines={lines}
        lineId={filter.lineId}
        onChange={(lineId) => changeFilter({ lineId })}
      />
      <FlatList
        ref={listRef}
        data={groupByInitial(matches)}
        keyExtractor={(group) => group.initial}
        renderItem={({ item }) => <StationGroup initial={item.initial} stations={item.stations} />}
        initialNumToRender={4}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[listStyles.content, styles.list]}
        ListEmptyComponent={
          <View>
            <EmptyState
              icon={SearchX}
              title="No matching stations"
              message={lineName ? 'Check the spelling, or try all lines.' : 'Check the spelling.'}
            >
              <Button
                variant="secondary"
                label="Show all stations"
                onPress={() => changeFilter(NO_FILTER)}
              />
            </EmptyState>
          </View>
        }
      />
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  list: { paddingTop: 0, gap: SPACE.sm },
});
