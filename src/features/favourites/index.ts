export { FavouritesScreen } from './screens/FavouritesScreen';
