import { Sheet } from '../common';
import BoothList from './BoothList';

/** Chooses a booth without touching the plan, which is also how a screen reader reaches one. */
export default function BoothListSheet({ booths, getDetail, onSelectEmployer, ...sheetProps }) {
  function selectEmployer(employerId) {
    sheetProps.onDismiss();
    onSelectEmployer(employerId);
  }

  return (
    <Sheet hasOwnList {...sheetProps}>
      <BoothList
        booths={booths}
        getDetail={getDetail}
        onPressEmployer={selectEmployer}
        contentContainerStyle={undefined}
      />
    </Sheet>
  );
}
