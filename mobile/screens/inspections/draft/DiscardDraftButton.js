import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../../components/modal/ConfirmProvider.js';
import { Button } from '../../../components/ui/index.js';

export function DiscardDraftButton({ onDiscard }) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: 'Its answers, notes and photos are deleted.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDiscard();
    navigation.goBack();
  }

  return (
    <Button label="Discard draft" variant="text" icon="trash-outline" onPress={confirmDiscard} />
  );
}
