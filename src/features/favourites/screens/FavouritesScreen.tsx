import { Screen } from '../../../shared/components';

export function FavouritesScreen() {
  return <Screen title="Favourites">{null}</Screen>;
}
