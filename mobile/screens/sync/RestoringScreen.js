import { Spinner } from '../../components/ui/index.js';
import { BrandScreen } from '../auth/BrandScreen.js';

export function RestoringScreen() {
  return (
    <BrandScreen title="One moment" message="Bringing your records to this phone.">
      <Spinner />
    </BrandScreen>
  );
}
