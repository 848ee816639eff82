import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { FlatList, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { SearchField } from '../components/SearchField';
import { Section } from '../components/Section';
import { SPACE } from '../config/theme';
import { formatCount } from '../domain/format';
import { buildSearchIndex, searchStations } from '../domain/search';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { selectNetworkIndex } from '../store/schedule';
import { TabLayout } from './shared/TabLayout';
import { LineFilter } from './stations/LineFilter';
import { StationRow } from './stations/StationRow';

const NO_FILTER = { query: '', lineId: null };

function getInitial(station) {
  return station?.name[0];
}

export function AllStationsScreen() {
  const { stations, lines, linesById } = useSelector(selectNetworkIndex);
  const [filter, setFilter] = useState(NO_FILTER);
  const listRef = useTabScrollRef();
  const searchIndex = useMemo(() => buildSearchIndex(stations), [stations]);
  const matches = searchStations(searchIndex, filter);
  const lineName = linesById.get(filter.lineId)?.name;
  const isGroupedByInitial = matches.length === stations.length;

  function changeFilter(changes) {
    setFilter({ ...filter, ...changes });
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function isCardEdge(station, neighbor) {
    return isGroupedByInitial ? getInitial(station) !== getInitial(neighbor) : !neighbor;
  }

  function renderStation({ item: station, index }) {
    const isFirst = isCardEdge(station, matches[index - 1]);
    const isLast = isCardEdge(station, matches[index + 1]);
    const row = <StationRow station={station} isFirst={isFirst} isLast={isLast} />;
    return (
      <View style={isLast && styles.cardEnd}>
        {isGroupedByInitial && isFirst ? <Section title={getInitial(station)}>{row}</Section> : row}
      </View>
    );
  }

  const subtitle =
    formatCount(matches.length, 'station') + (lineName ? ` on the ${lineName} Line` : '');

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
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <FlatList
          ref={listRef}
          data={matches}
          keyExtractor={(station) => station.id}
          renderItem={renderStation}
          initialNumToRender={14}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="No matching stations"
              message={
                lineName
                  ? 'Check the spelling, or try all lines.'
                  : 'Check the spelling, or try part of the name.'
              }
            >
              <Button
                variant="secondary"
                label="Show all stations"
                onPress={() => changeFilter(NO_FILTER)}
              />
            </EmptyState>
          }
        />
      </KeyboardAvoidingView>
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  results: { flex: 1 },
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  cardEnd: { paddingBottom: SPACE.sm },
});
