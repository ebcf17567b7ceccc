import { DocumentFormScreen } from './DocumentFormScreen.js';
import { DocumentScreen } from './DocumentScreen.js';
import { VaultScreen } from './VaultScreen.js';

export const vaultRoutes = [
  { name: 'Vault', component: VaultScreen, title: 'Vault' },
  { name: 'DocumentForm', component: DocumentFormScreen, title: 'Document details' },
  { name: 'Document', component: DocumentScreen, title: 'Document' },
];
