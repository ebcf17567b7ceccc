import { OBD_PROTOCOLS } from '@haulworthy/domain';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import { ListRow } from '../../components/ui/index.js';
import { useDongles } from '../../hooks/useDongles.js';

export function DongleRow({ vehicle }) {
  const { getDongle, forgetDongle } = useDongles();
  const { name, protocolNumber } = getDongle(vehicle.id);

  return (
    <ListRow
      icon="bluetooth"
      title={name}
      subtitle={OBD_PROTOCOLS[protocolNumber]?.label}
      trailing={
        <ConfirmButton
          label="Forget"
          variant="text"
          confirmation={{
            title: 'Forget this dongle?',
            message: `The history of ${vehicle.reg} is kept, and you can pair again at any time.`,
            confirmLabel: 'Forget dongle',
            isDestructive: true,
          }}
          onConfirm={() => forgetDongle(vehicle.id)}
        />
      }
    />
  );
}
