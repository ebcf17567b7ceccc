import { formatInvoiceNumber, listMissingInvoiceFields } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PaymentDateDialog } from '../../components/form/PaymentDateDialog.js';
import { ConfirmButton } from '../../components/modal/ConfirmButton.js';
import { Button } from '../../components/ui/index.js';
import { useInvoiceActions } from '../../hooks/useInvoices.js';
import { useInvoiceSharing } from '../../hooks/useInvoiceSharing.js';

export function DraftButtons({ invoice }) {
  const navigation = useNavigation();
  const { sendInvoice } = useInvoiceActions(invoice.id);
  const { shareInvoicePdf } = useInvoiceSharing();
  const isComplete = listMissingInvoiceFields(invoice).length === 0;

  return (
    <>
      {isComplete && (
        <ConfirmButton
          label="Send invoice"
          icon="send"
          confirmation={{
            title: 'Send this invoice?',
            message:
              'It gets the next number and can no longer be edited. You then choose how to send the PDF.',
            confirmLabel: 'Number and share',
          }}
          onConfirm={async () => shareInvoicePdf(await sendInvoice())}
        />
      )}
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
  const { deleteDraft } = useInvoiceActions(invoice.id);

  async function deleteAndLeave() {
    await deleteDraft();
    navigation.goBack();
  }

  return (
    <ConfirmButton
      label="Delete draft"
      variant="danger"
      confirmation={{
        title: 'Delete this draft?',
        message: 'Any job or claim on it can be invoiced again.',
        confirmLabel: 'Delete',
        isDestructive: true,
      }}
      onConfirm={deleteAndLeave}
    />
  );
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
  const { voidInvoice } = useInvoiceActions(invoice.id);

  return (
    <ConfirmButton
      label="Void invoice"
      variant="danger"
      confirmation={{
        title: `Void ${formatInvoiceNumber(invoice)}?`,
        message:
          'It keeps its number and is no longer owed. Any job or claim on it can be invoiced again. This cannot be undone.',
        confirmLabel: 'Void',
        isDestructive: true,
      }}
      onConfirm={voidInvoice}
    />
  );
}
