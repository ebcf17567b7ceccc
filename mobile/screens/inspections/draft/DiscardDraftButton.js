import { useNavigation } from '@react-navigation/native';
import { ConfirmButton } from '../../../components/modal/ConfirmButton.js';

export function DiscardDraftButton({ onDiscard }) {
  const navigation = useNavigation();

  async function discardAndLeave() {
    await onDiscard();
    navigation.goBack();
  }

  return (
    <ConfirmButton
      label="Discard draft"
      variant="text"
      icon="trash-outline"
      confirmation={{
        title: 'Discard this draft?',
        message: 'Its answers, notes and photos are deleted.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }}
      onConfirm={discardAndLeave}
    />
  );
}
