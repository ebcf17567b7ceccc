import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/index.js';

export function NewInvoiceButton() {
  const navigation = useNavigation();
  return (
    <Button label="New invoice" icon="add" onPress={() => navigation.navigate('InvoiceableJobs')} />
  );
}
