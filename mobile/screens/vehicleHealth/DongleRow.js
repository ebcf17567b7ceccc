import { OBD_PROTOCOLS } from '@haulworthy/domain';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Button, ListRow } from '../../components/ui/index.js';
import { useDongles } from '../../hooks/useDongles.js';

export function DongleRow({ vehicle }) {
  const confirm = useConfirm();
  const { getDongle, forgetDongle } = useDongles();
  const { name, protocolNumber } = getDongle(vehicle.id);

  async function confirmForget() {
    const isConfirmed = await confirm({
      title: 'Forget this dongle?',
      message: `The history of ${vehicle.reg} is kept, and you can pair again at any time.`,
      confirmLabel: 'Forget dongle',
      isDestructive: true,
    });
    if (isConfirmed) await forgetDongle(vehicle.id);
  }

  return (
    <ListRow
      icon="bluetooth"
      title={name}
      subtitle={OBD_PROTOCOLS[protocolNumber]?.label}
      trailing={<Button label="Forget" variant="text" onPress={confirmForget} />}
    />
  );
}
