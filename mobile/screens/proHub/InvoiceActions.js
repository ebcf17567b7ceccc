import { formatInvoiceNumber, listMissingInvoiceFields } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirm } from '../../components/modal/ConfirmProvider.js';
import { Button } from '../../components/ui/index.js';
import { useInvoiceActions } from '../../hooks/useInvoices.js';
import { useInvoiceSharing } from '../../hooks/useInvoiceSharing.js';
import { PaymentDateDialog } from '../jobs/PaymentDialog.js';

export function DraftButtons({ invoice }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { sendInvoice } = useInvoiceActions(invoice.id);
  const { shareInvoicePdf } = useInvoiceSharing();
  const isComplete = listMissingInvoiceFields(invoice).length === 0;

  async function sendAndShare() {
    const isConfirmed = await confirm({
      title: 'Send this invoice?',
      message:
        'It gets the next number and can no longer be edited. You then choose how to send the PDF.',
      confirmLabel: 'Number and share',
    });
    if (isConfirmed) await shareInvoicePdf(await sendInvoice());
  }

  return (
    <>
      {isComplete && <Button label="Send invoice" icon="send" onPress={sendAndShare} />}
      <Button
        label="Edit draft"
        variant={isComplete ? 'text' : 'primary'}
        onPress={() => navigation.navigate('EditInvoice', { invoiceId: invoice.id })}
      />
    </>
  );
}

export function DeleteDraftButton({ invoice }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { deleteDraft } = useInvoiceActions(invoice.id);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: 'Any job or claim on it can be invoiced again.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDraft();
    navigation.goBack();
  }

  return <Button label="Delete draft" variant="danger" onPress={confirmDeletion} />;
}

export function PaymentButton({ invoice }) {
  const { recordPayment } = useInvoiceActions(invoice.id);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Mark as paid" icon="checkmark" onPress={() => setIsOpen(true)} />
      {isOpen && <PaymentDateDialog onSubmit={recordPayment} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function VoidButton({ invoice }) {
  const confirm = useConfirm();
  const { voidInvoice } = useInvoiceActions(invoice.id);

  async function confirmVoiding() {
    const isConfirmed = await confirm({
      title: `Void ${formatInvoiceNumber(invoice)}?`,
      message:
        'It keeps its number and is no longer owed. Any job or claim on it can be invoiced again. This cannot be undone.',
      confirmLabel: 'Void',
      isDestructive: true,
    });
    if (isConfirmed) await voidInvoice();
  }

  return <Button label="Void invoice" variant="danger" onPress={confirmVoiding} />;
}
