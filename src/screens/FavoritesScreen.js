import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { StarIcon } from '../components/StarIcon';
import { selectFavorites } from '../store/favorites';
import { FavoriteList } from './favorites/FavoriteList';
import { listStyles } from './shared/listStyles';
import { StorageNotice } from './shared/StorageNotice';
import { TabLayout } from './shared/TabLayout';

export function FavoritesScreen() {
  const navigation = useNavigation();
  const favorites = useSelector(selectFavorites);

  return (
    <TabLayout
      title="Favorites"
      subtitle={favorites.length > 0 ? null : 'Your stations, one tap away'}
    >
      {favorites.length > 0 ? (
        <FavoriteList favorites={favorites} />
      ) : (
        <ScrollView contentContainerStyle={listStyles.content}>
          <StorageNotice />
          <EmptyState
            icon={StarIcon}
            title="No favorites yet"
            message="Tap the star on any station to add it here."
          >
            <Button
              label="Browse all stations"
              onPress={() => navigation.navigate('AllStations')}
            />
          </EmptyState>
        </ScrollView>
      )}
    </TabLayout>
  );
}
