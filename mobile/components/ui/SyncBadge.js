import { Badge } from './Badge.js';

const BADGES = {
  local: { label: 'Saved on phone', tone: 'muted', icon: 'phone-portrait-outline' },
  uploading: { label: 'Uploading files', tone: 'primary', icon: 'cloud-upload-outline' },
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-done-outline' },
  rejected: { label: 'Not accepted', tone: 'danger' },
};

export function SyncBadge({ syncState }) {
  return <Badge {...BADGES[syncState]} />;
}
