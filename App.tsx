import { Navigator } from './src/app/Navigator';
import { Providers } from './src/app/Providers';

export default function App() {
  return (
    <Providers>
      <Navigator />
    </Providers>
  );
}
